import { createRoot } from 'react-dom/client'
import { newSaved } from '../simulator/saved'
import { createSimulator, type Simulator } from '../simulator/simulator'
import { OWN_ACCOUNT } from '../standIns/cloudConnection'
import { Page } from './Page'
import { resumeSimulator } from './storage'
import './page.css'
import './device.css'
import './panel.css'

/** A device whose keychain is delayed lets the other create the vault, or it would have no key to wait for. */
function launchDevices({ devices, saved, revision }: Simulator): void {
  const all = Object.values(devices)
  const first = all.filter((device) => !device.saved.conditions.keychainDelayed)
  for (const device of first.length > 0 ? first : all) device.launch()
  const stop = revision.subscribe(launchTheRest)
  launchTheRest()

  function launchTheRest(): void {
    if (!saved.account.cloud.zones.get(OWN_ACCOUNT)?.header) return
    stop()
    for (const device of all) if (device.launches === 0) device.launch()
  }
}

async function open(): Promise<void> {
  // Tests open `?manual`: nothing is stored, and devices are at actual size and wait to be launched.
  const manual = new URLSearchParams(location.search).has('manual')
  const simulator = manual ? createSimulator(newSaved()) : await resumeSimulator()
  window.simulator = simulator
  if (!manual) launchDevices(simulator)
  createRoot(document.getElementById('root')!).render(
    <Page simulator={simulator} fitAtFirst={!manual} />,
  )
}

void open()
