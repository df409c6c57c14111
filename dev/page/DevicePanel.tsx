import { format } from 'date-fns/format'
import type { ReactNode } from 'react'
import { chooseFiles } from '../browser/pickers'
import { CONDITION_LABELS, type Condition } from '../simulator/conditions'
import type { SimulatedDevice } from '../simulator/device'
import { Lines, Section, Switch } from './controls'

export function DevicePanel({ device }: { device: SimulatedDevice }): ReactNode {
  const { clipboard } = device.ports()
  const reminders = device
    .installation()
    .reminders.map(({ at, title, body }) => `${format(at, 'd MMM, H:mm')} · ${title} · ${body}`)
  const shareIn = async (): Promise<void> => {
    const files = await chooseFiles({ multiple: true })
    if (files.length > 0) device.shareIn(files)
  }
  return (
    <>
      <div className="card">
        {Object.entries(CONDITION_LABELS).map(([condition, label]) => (
          <Switch
            key={condition}
            label={label}
            on={device.saved.conditions[condition as Condition] ?? false}
            onChange={(on) => device.set({ [condition]: on })}
          />
        ))}
      </div>
      {device.saved.conditions.keychainDelayed && (
        <p className="hint">Keys that have arrived stay. Reset to see this device wait for one.</p>
      )}
      <Section title="Clipboard" hint="Copies reach this computer’s clipboard too, and stay there.">
        <textarea
          aria-label="Clipboard text"
          placeholder="Empty. Type here to copy from another app."
          rows={3}
          spellCheck={false}
          value={clipboard.peek()}
          onChange={(event) => clipboard.copyFromAnotherApp(event.target.value)}
        />
      </Section>
      <Section title="From outside">
        <button onClick={shareIn}>Share a file from another app…</button>
        <form className="buttons" action={(form) => device.codes.emit(String(form.get('code')))}>
          <input
            name="code"
            aria-label="QR code text"
            placeholder="QR code text"
            autoComplete="off"
            required
          />
          <button>Show to camera</button>
        </form>
      </Section>
      <Section title="Reminders">
        <Lines lines={reminders} empty="None scheduled." />
      </Section>
      <Section title="Opened links">
        <Lines lines={device.openedUrls} empty="Links are listed here instead of being opened." />
      </Section>
    </>
  )
}
