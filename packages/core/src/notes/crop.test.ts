import { UNCROPPED } from '../ports/device'
import { marginAt, trimEdge } from './crop'

const EDGES = ['left', 'top', 'right', 'bottom'] as const

test.each(EDGES)('trimming the %s edge moves no other', (edge) => {
  const box = trimEdge(UNCROPPED, edge, 0.25)
  expect(EDGES.map((each) => marginAt(box, each))).toEqual(
    EDGES.map((each) => (each === edge ? 0.25 : 0)),
  )
})

test.each(EDGES)('the %s edge stays in the picture and short of its opposite', (edge) => {
  const box = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 }
  expect(marginAt(trimEdge(box, edge, -3), edge)).toBe(0)
  expect(marginAt(trimEdge(box, edge, 3), edge)).toBeCloseTo(0.65)
})
