import type { Locator } from '@playwright/test'
import type { Device } from './device'

export function button(device: Device, name: string | RegExp): Locator {
  return device.getByRole('button', { name, exact: true })
}

export function heading(device: Device, name: string | RegExp): Locator {
  return device.getByRole('heading', { name, exact: true })
}

export function field(device: Device, name: string): Locator {
  return device.getByRole('textbox', { name, exact: true })
}

/** A row of a list or group, by its label alone. */
export function row(device: Device, label: string): Locator {
  return device.getByRole('button').filter({ has: device.getByText(label, { exact: true }) })
}

/** Arranged through the facade. Gives the project's id. */
export function addProject(
  device: Device,
  name: string,
  secrets: Record<string, string> = {},
): Promise<string> {
  return device.withVault(
    async (vault, project) => {
      const { id } = await vault.projects.create({ name: project.name })
      for (const [name, value] of Object.entries(project.secrets))
        await vault.secrets.create(id, { name, value })
      return id
    },
    { name, secrets },
  )
}

/** Picks from the open project's actions sheet. */
export async function projectAction(device: Device, label: string): Promise<void> {
  await button(device, 'Project actions').click()
  await row(device, label).click()
}

/** Locks on whatever screen is open. `button(device, 'Unlock')` then unlocks. */
export function lockNow(device: Device): Promise<void> {
  return device.withHardware((hardware) => hardware.process!.app.lock())
}
