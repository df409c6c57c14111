export const PAPER = '#121417'

export const INKS = {
  White: '#e6edf3',
  Blue: '#9aa8ff',
  Green: '#22c55e',
  Yellow: '#ffd166',
  Red: '#ff6b66',
}

export const PEN_WIDTHS = { Fine: 2, Medium: 4, Broad: 9 }

export const ERASER_RADIUS = 12

export type Point = readonly [x: number, y: number]

export type Stroke = {
  ink: keyof typeof INKS
  pen: keyof typeof PEN_WIDTHS
  points: readonly Point[]
}

/** An erasure names the steps that drew what it took away. */
type Step = Stroke | { erased: number[] }

/** Plain JSON, so that a draft can hold it. Steps from `done` on have been undone. */
export type Sketch = { steps: readonly Step[]; done: number }

export const BLANK_SKETCH: Sketch = { steps: [], done: 0 }

export function draw(sketch: Sketch, stroke: Stroke): Sketch {
  return stroke.points.length === 0 ? sketch : withStep(sketch, stroke)
}

/** Takes away every stroke that one sweep touches. Painting over would leave it in the saved image. */
export function erase(sketch: Sketch, sweep: readonly Point[]): Sketch {
  const erased = visibleStrokes(sketch)
    .filter(({ points, pen }) => passWithin(points, sweep, ERASER_RADIUS + PEN_WIDTHS[pen] / 2))
    .map((stroke) => stroke.step)
  return erased.length === 0 ? sketch : withStep(sketch, { erased })
}

/** Null when there is nothing to undo. */
export function undo(sketch: Sketch): Sketch | null {
  return sketch.done > 0 ? { ...sketch, done: sketch.done - 1 } : null
}

/** Null when there is nothing to redo. */
export function redo(sketch: Sketch): Sketch | null {
  return sketch.done < sketch.steps.length ? { ...sketch, done: sketch.done + 1 } : null
}

/** Bottom first. `step` serves as a key. */
export function visibleStrokes({ steps, done }: Sketch): (Stroke & { step: number })[] {
  const taken = steps.slice(0, done)
  const erased = new Set(taken.flatMap((each) => ('erased' in each ? each.erased : [])))
  return taken.flatMap((each, step) =>
    'erased' in each || erased.has(step) ? [] : { ...each, step },
  )
}

export function boundsOf(
  points: readonly Point[],
  margin: number,
): Record<'left' | 'top' | 'right' | 'bottom', number> {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity }
  for (const point of points) {
    box.left = Math.min(box.left, point[0] - margin)
    box.top = Math.min(box.top, point[1] - margin)
    box.right = Math.max(box.right, point[0] + margin)
    box.bottom = Math.max(box.bottom, point[1] + margin)
  }
  return box
}

function withStep({ steps, done }: Sketch, step: Step): Sketch {
  return { steps: [...steps.slice(0, done), step], done: done + 1 }
}

type Segment = readonly [Point, Point]

function passWithin(one: readonly Point[], other: readonly Point[], reach: number): boolean {
  const near = segmentsNear(one, other, reach)
  const others = near.length > 0 ? segmentsNear(other, one, reach) : []
  return near.some(([a, b]) =>
    others.some(
      ([c, d]) =>
        (side(a, b, c) * side(a, b, d) < 0 && side(c, d, a) * side(c, d, b) < 0) ||
        Math.min(distance(a, b, c), distance(a, b, d), distance(c, d, a), distance(c, d, b)) <=
          reach,
    ),
  )
}

function segmentsNear(points: readonly Point[], other: readonly Point[], reach: number): Segment[] {
  const { left, top, right, bottom } = boundsOf(other, reach)
  return points
    .map((point, index): Segment => [points[index - 1] ?? point, point])
    .filter(
      ([a, b]) =>
        Math.max(a[0], b[0]) >= left &&
        Math.min(a[0], b[0]) <= right &&
        Math.max(a[1], b[1]) >= top &&
        Math.min(a[1], b[1]) <= bottom,
    )
}

function side(from: Point, to: Point, point: Point): number {
  return (to[0] - from[0]) * (point[1] - from[1]) - (to[1] - from[1]) * (point[0] - from[0])
}

function distance(from: Point, to: Point, point: Point): number {
  const dx = to[0] - from[0]
  const dy = to[1] - from[1]
  const x = point[0] - from[0]
  const y = point[1] - from[1]
  const along = Math.max(0, Math.min(1, (x * dx + y * dy) / (dx * dx + dy * dy || 1)))
  return Math.hypot(x - along * dx, y - along * dy)
}
