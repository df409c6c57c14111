import type { Clipboard } from '@mortise/core/ports/clipboard'

export type ClipboardScene = {
  clipboard: Clipboard
  copyFromAnotherApp(text: string): void
  /** Time passes while the app is suspended. */
  wait(ms: number): void
  /** The system stops letting the app look, as Android does in the background. */
  hide(): void
}

const FOR_GOOD = { localOnly: true, clearAfterMs: null }

export function clipboardContract(create: () => ClipboardScene): void {
  it('holds exactly what was written, until it is cleared', async () => {
    const { clipboard } = create()
    const text = ' A="é 🔑"\r\n'
    await clipboard.write(text, FOR_GOOD)
    expect([await clipboard.read(), await clipboard.holds(text)]).toEqual([text, true])
    await clipboard.clear()
    expect([await clipboard.read(), await clipboard.holds(text)]).toEqual(['', false])
  })

  it('knows when another app has copied since', async () => {
    const { clipboard, copyFromAnotherApp } = create()
    await clipboard.write('ours', FOR_GOOD)
    copyFromAnotherApp('theirs')
    expect([await clipboard.read(), await clipboard.holds('ours')]).toEqual(['theirs', false])
  })

  it('says so when it can’t tell', async () => {
    const { clipboard, hide } = create()
    await clipboard.write('ours', FOR_GOOD)
    hide()
    expect(await clipboard.holds('ours')).toBeNull()
  })

  it('has the system clear a copy at its deadline', async () => {
    const { clipboard, wait } = create()
    await clipboard.write('ours', { localOnly: true, clearAfterMs: 15_000 })
    wait(14_999)
    expect(await clipboard.read()).toBe('ours')
    wait(1)
    expect(await clipboard.read()).toBe('')
  })
}
