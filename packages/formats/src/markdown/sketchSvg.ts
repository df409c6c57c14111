import {
  boundsOf,
  INKS,
  PAPER,
  PEN_WIDTHS,
  visibleStrokes,
  type Point,
  type Sketch,
} from './sketch'

const MARGIN = 24

/** SVG path data that curves through the points, for the canvas too. A single point is a dot. */
export function strokePath(points: readonly Point[]): string {
  if (points.length === 0) return ''
  const curves = points.slice(1, -1).map(([x, y], index) => {
    const [nextX, nextY] = points[index + 2]!
    return `Q${spell([x, y])} ${spell([(x + nextX) / 2, (y + nextY) / 2])}`
  })
  return `M${spell(points[0]!)}${curves.join('')}L${spell(points.at(-1)!)}`
}

/** Cropped to what was drawn. Null when that is nothing. */
export function sketchSvg(sketch: Sketch): string | null {
  const strokes = visibleStrokes(sketch)
  if (strokes.length === 0) return null
  const { left, top, right, bottom } = boundsOf(
    strokes.flatMap((stroke) => stroke.points),
    MARGIN,
  )
  const [x, y, width, height] = [left, top, right - left, bottom - top].map(Math.round)
  const size = `width="${width}" height="${height}"`
  const paths = strokes.map(
    ({ ink, pen, points }) =>
      `<path stroke="${INKS[ink]}" stroke-width="${PEN_WIDTHS[pen]}" d="${strokePath(points)}"/>`,
  )
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="${x} ${y} ${width} ${height}">` +
    `<rect x="${x}" y="${y}" ${size} fill="${PAPER}"/>` +
    `<g fill="none" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g></svg>`
  )
}

function spell(point: Point): string {
  return point.map((value) => Math.round(value * 10) / 10).join(' ')
}
