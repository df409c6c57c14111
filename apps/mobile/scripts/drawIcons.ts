import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { chromium } from '@playwright/test'

const ASSETS = join(__dirname, '../assets')

/** `share` is the mark's part of the width. Android shows only the middle 61% of an adaptive icon for certain. */
const PICTURES = [
  { name: 'icon', share: 66, ground: 'radial-gradient(circle at 50% 15%, #1f2440, #0b0d10 85%)' },
  { name: 'adaptive-icon', share: 44, ground: 'none' },
  { name: 'splash', share: 66, ground: 'none' },
]

async function draw(executablePath: string | undefined): Promise<void> {
  const mark = readFileSync(join(ASSETS, 'mark.svg'), 'utf8')
  const browser = await chromium.launch({ executablePath })
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } })
  for (const { name, share, ground } of PICTURES) {
    await page.setContent(`<!doctype html><style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground} }
      svg { width: ${share}vw }
    </style>${mark}`)
    await page.screenshot({ path: join(ASSETS, `${name}.png`), omitBackground: ground === 'none' })
  }
  await browser.close()
}

void draw(process.argv[2])
