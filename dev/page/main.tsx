import { createRoot } from 'react-dom/client'
import { newSaved } from '../simulator/saved'
import { createSimulator } from '../simulator/simulator'
import { Page } from './Page'
import { resumeSimulator } from './storage'
import './page.css'
import './device.css'
import './panel.css'

async function open(): Promise<void> {
  // Tests open `?manual`: nothing is stored, and devices are at actual size and wait to be launched.
  const manual = new URLSearchParams(location.search).has('manual')
  const simulator = manual ? createSimulator(newSaved()) : await resumeSimulator()
  window.simulator = simulator
  if (!manual) for (const device of Object.values(simulator.devices)) device.launch()
  createRoot(document.getElementById('root')!).render(
    <Page simulator={simulator} fitAtFirst={!manual} />,
  )
}

void open()
