export const SCENE_SIZE = { width: 1200, height: 1600 }

/** What the simulated camera sees: a sheet of made-up recovery codes on a desk. */
export function drawScene(
  context: CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D,
): void {
  const { width, height } = SCENE_SIZE
  const desk = context.createLinearGradient(0, 0, width, height)
  desk.addColorStop(0, '#7a5a3c')
  desk.addColorStop(1, '#3d2a1a')
  context.fillStyle = desk
  context.fillRect(0, 0, width, height)

  context.translate(190, 250)
  context.rotate(-0.025)
  context.fillStyle = '#00000055'
  context.fillRect(12, 16, 800, 1120)
  context.fillStyle = '#f6f3ea'
  context.fillRect(0, 0, 800, 1120)

  context.fillStyle = '#22262c'
  context.font = 'bold 60px sans-serif'
  context.fillText('Recovery codes', 80, 160)
  context.font = '32px sans-serif'
  context.fillText('Each code works once.', 80, 225)
  context.font = '44px monospace'
  for (let line = 1; line <= 8; line++) {
    context.fillText(`${line}. FAKE-${1000 + line * 1087}-CODE`, 80, 270 + line * 92)
  }
  context.resetTransform()
}
