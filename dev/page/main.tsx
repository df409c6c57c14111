import { createRoot } from 'react-dom/client'
import { readSaved } from '../simulator/saved'
import { createSimulator } from '../simulator/simulator'
import { Page } from './Page'
import './page.css'
import './device.css'
import './panel.css'

async function open(): Promise<void> {
  const simulator = createSimulator(await readSaved())
  window.simulator = simulator
  window.addEventListener('beforeunload', () => void simulator.save())

  // With `?manual`, devices are at actual size and wait to be launched, so conditions can come first.
  const manual = new URLSearchParams(location.search).has('manual')
  if (!manual) for (const device of Object.values(simulator.devices)) device.launch()
  createRoot(document.getElementById('root')!).render(
    <Page simulator={simulator} fitAtFirst={!manual} />,
  )
}

void open()
