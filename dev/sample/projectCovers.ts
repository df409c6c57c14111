import { drawJpeg } from '../browser/images'

type Canvas = OffscreenCanvasRenderingContext2D

const SIZE = { width: 800, height: 500 }

function sky(canvas: Canvas, colours: string[]): void {
  const gradient = canvas.createLinearGradient(0, 0, 0, SIZE.height)
  colours.forEach((colour, at) => gradient.addColorStop(at / (colours.length - 1), colour))
  canvas.fillStyle = gradient
  canvas.fillRect(0, 0, SIZE.width, SIZE.height)
}

function shape(canvas: Canvas, colour: string, path: string): void {
  canvas.fillStyle = colour
  canvas.fill(new Path2D(path))
}

function disc(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a1 1 0 0 0 ${2 * radius} 0a1 1 0 0 0 ${-2 * radius} 0`
}

function waves(canvas: Canvas, colours: string[]): void {
  colours.forEach((colour, row) =>
    shape(
      canvas,
      colour,
      `M${-70 * row} ${340 + 42 * row}q60 -22 120 0${'t120 0'.repeat(8)}V500H0z`,
    ),
  )
}

const SCENES = {
  lighthouse(canvas: Canvas) {
    sky(canvas, ['#0b1440', '#27439b', '#5f8fd8'])
    for (let star = 1; star < 40; star++)
      shape(canvas, '#ffffff99', disc((star * star * 53) % 800, (star * 97) % 300, 1 + (star % 3)))
    shape(canvas, '#ffe9a340', 'M400 150 800 70V240zM400 150 0 90V220z')
    shape(canvas, '#f4f1ea', 'M376 176h48l18 190h-84z')
    shape(canvas, '#e2504c', 'M372 218h56l4 40h-64zM364 298h72l4 40h-80zM368 132l32-30 32 30z')
    shape(canvas, '#ffd166', 'M380 132h40v36h-40z')
    shape(canvas, '#0b1440', 'M366 168h68v10h-68z')
    waves(canvas, ['#1b3680', '#142862', '#0d1b47'])
  },
  sailing(canvas: Canvas) {
    sky(canvas, ['#4b2a85', '#f2686c', '#ffc978', '#ffc978'])
    shape(canvas, '#fff1c2', disc(520, 290, 96))
    shape(canvas, '#2b1654', 'M372 110V296H262zM384 150V296h82zM254 308h222l-34 46H290z')
    waves(canvas, ['#7a3b8f', '#532878', '#341a5e'])
  },
  awning(canvas: Canvas) {
    sky(canvas, ['#0d5a58', '#12807a'])
    shape(canvas, '#ffdf9e', 'M110 150h360v240H110zM530 150h160v350H530z')
    shape(canvas, '#e8a04c', 'M150 320h70v70h-70zM350 290h80v100h-80z')
    shape(canvas, '#0d5a58', disc(285, 350, 40) + disc(556, 350, 8) + 'M94 390h392v16H94z')
    for (let stripe = 0; stripe < 8; stripe++)
      shape(canvas, stripe % 2 ? '#fff6e8' : '#ef6351', `M${stripe * 100} 0v170a1 1 0 0 0 100 0V0z`)
  },
}

export type Scene = keyof typeof SCENES

export function drawCover(scene: Scene): Promise<File> {
  return drawJpeg(`${scene}.jpg`, SIZE, SCENES[scene])
}
