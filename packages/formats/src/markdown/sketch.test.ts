import { BLANK_SKETCH, draw, erase, INKS, redo, undo, visibleStrokes } from './sketch'
import { sketchSvg } from './sketchSvg'

const points = (text) => text.split(' ').map((point) => point.split(',').map(Number))
const line = { ink: 'Red', pen: 'Fine', points: points('0,100 200,100') }
const dot = { ink: 'Blue', pen: 'Broad', points: points('300,300') }
const sketch = draw(draw(BLANK_SKETCH, line), dot)
const inks = (shown) => visibleStrokes(shown).map((stroke) => stroke.ink)

test('a quick sweep erases what it crosses, which is then not in the image', () => {
  const erased = erase(sketch, points('100,0 100,200'))
  expect(sketchSvg(erased)).not.toContain(INKS.Red)
  expect(sketchSvg(erased)).toContain('viewBox="276 276 48 48"')
  expect(sketchSvg(erase(erased, points('305,305')))).toBeNull()
  expect(erase(sketch, points('0,0 200,50'))).toBe(sketch)
})

test('undo takes back strokes and erasures, and a new stroke ends redo', () => {
  const back = undo(erase(sketch, points('50,100')))
  expect([back, redo(back), undo(back)].map(inks)).toEqual([['Red', 'Blue'], ['Blue'], ['Red']])
  expect([redo(draw(back, dot)), undo(BLANK_SKETCH)]).toEqual([null, null])
})
