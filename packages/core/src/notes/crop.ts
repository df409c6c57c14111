import type { CropBox } from '../ports/device'

export type Edge = 'left' | 'top' | 'right' | 'bottom'

const SMALLEST_SIDE = 0.1
const OPPOSITE = { left: 'right', top: 'bottom', right: 'left', bottom: 'top' } as const

const leads = (edge: Edge): boolean => edge === 'left' || edge === 'top'

export function edgesOf({ x, y, width, height }: CropBox): Record<Edge, number> {
  return { left: x, top: y, right: x + width, bottom: y + height }
}

/** Rightwards or downwards, by a fraction of the picture. It stops at the picture's side and short of the opposite edge. */
export function moveEdge(box: CropBox, edge: Edge, by: number): CropBox {
  const edges = edgesOf(box)
  const opposite = edges[OPPOSITE[edge]]
  const [least, most] = leads(edge) ? [0, opposite - SMALLEST_SIDE] : [opposite + SMALLEST_SIDE, 1]
  edges[edge] = Math.max(least, Math.min(edges[edge] + by, most))
  const { left, top, right, bottom } = edges
  return { x: left, y: top, width: right - left, height: bottom - top }
}

/** Towards the middle. */
export function trimEdge(box: CropBox, edge: Edge, by: number): CropBox {
  return moveEdge(box, edge, leads(edge) ? by : -by)
}

/** The fraction of the picture that is cut away at this edge. */
export function marginAt(box: CropBox, edge: Edge): number {
  const position = edgesOf(box)[edge]
  return leads(edge) ? position : 1 - position
}
