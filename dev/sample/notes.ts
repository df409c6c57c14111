import { attachmentMarkdown } from '@mortise/formats/markdown/attachments'
import { BLANK_SKETCH, draw, type Point, type Stroke } from '@mortise/formats/markdown/sketch'
import { drawJpeg } from '../browser/images'
import { drawScene, SCENE_SIZE } from '../browser/scene'
import type { ProjectIds } from './projects'
import type { Sample } from './sample'

const RUNBOOK = `Deploys go out from \`main\`, one region at a time.

## Before you start

- [x] Migrations ran on staging
- [x] Error rate is under 0.1%
- [ ] Tell the support channel

## Regions

| Region | Host | Order |
| --- | --- | --- |
| Dublin | eu.harbour.example | First |
| Virginia | us.harbour.example | Second |

## Deploy

\`\`\`sh
git switch main && git pull --ff-only
./scripts/deploy.sh --region eu --wait
\`\`\`

> If the health check fails twice, roll back before you investigate.

Watch it at https://status.harbour.example.
`

const ROTATION = `Both keys work for an hour, so nothing has to stop.

1. Roll the key in the payments dashboard.
2. Paste it into \`STRIPE_SECRET_KEY\`.
3. Deploy, then make a test payment.
`

const RELEASE = `- [x] Raise the build number
- [ ] Check that the distribution profile hasn’t expired
- [ ] Upload new screenshots
- [ ] Submit for review, with a phased release
`

/** Through the corners, with the waver of a hand. */
function line(ink: Stroke['ink'], ...corners: Point[]): Stroke {
  const points = corners.slice(1).flatMap(([toX, toY], index) => {
    const [x, y] = corners[index]!
    return [0, 0.1, 0.5, 0.9, 1].map((part): Point => [
      x + (toX - x) * part + Math.sin(y + part * 5),
      y + (toY - y) * part + Math.sin(x + part * 4),
    ])
  })
  return { ink, pen: 'Medium', points }
}

function box(ink: Stroke['ink'], x: number, y: number): Stroke {
  return line(ink, [x, y], [x + 76, y], [x + 76, y + 48], [x, y + 48], [x, y - 3])
}

const NETWORK = [
  ...[58, 168, 278].map((x) => line('White', [126 + x / 4, 78], [x, 130])),
  box('Blue', 130, 20),
  box('Green', 20, 140),
  box('Green', 130, 140),
  box('Yellow', 240, 140),
].reduce(draw, BLANK_SKETCH)

export async function addNotes(
  { vault: { notes }, files, wait }: Sample,
  projects: ProjectIds,
): Promise<void> {
  async function add(projectId: string, title: string, text: string): Promise<void> {
    await notes.create(projectId, { title, text })
    wait({ minutes: 35 })
  }

  await add(projects.api, 'Rotating the payments key', ROTATION)
  await add(projects.api, 'Deploy runbook', RUNBOOK)
  await add(projects.ios, 'Release checklist', RELEASE)

  const file = await files.copyIn(await drawJpeg('Codes.jpg', SCENE_SIZE, drawScene))
  const crop = { x: 0.13, y: 0.12, width: 0.75, height: 0.76 }
  const sketch = await notes.addSketch(projects.homeLab, NETWORK)
  notes.pictures.add([{ file, kind: 'scan', crop }])
  const scan = await notes.addPictures(projects.homeLab)
  const paragraphs = [
    'The router (blue) feeds both servers (green) and the NAS (yellow).',
    ...sketch.map(attachmentMarkdown),
    '## If the router locks you out',
    ...scan.map(attachmentMarkdown),
  ]
  await add(projects.homeLab, 'Network', paragraphs.join('\n\n'))
}
