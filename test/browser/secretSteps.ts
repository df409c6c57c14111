import type { Locator } from '@playwright/test'
import type { Device } from './support/device'
import { addProject, button, row } from './support/steps'

export function text(device: Device, words: string): Locator {
  return device.getByText(words, { exact: true }).filter({ visible: true })
}

export function checkbox(device: Device, name: string | RegExp): Locator {
  return device.getByRole('checkbox', { name, exact: true })
}

export function radio(device: Device, name: string | RegExp): Locator {
  return device.getByRole('radio', { name, exact: true })
}

/** Gives the project's id. */
export async function openNewProject(
  device: Device,
  secrets?: Record<string, string>,
): Promise<string> {
  const projectId = await addProject(device, 'Harbour', secrets)
  await row(device, 'Harbour').click()
  return projectId
}

export async function secretAction(device: Device, name: string, label: string): Promise<void> {
  await button(device, `More for ${name}`).click()
  await row(device, label).click()
}

/** The latest first. */
export function commitsOf(device: Device, projectId: string): Promise<string[]> {
  return device.withVault(
    (vault, id) => vault.history.ofProject(id).entries.map(({ summary }) => summary),
    projectId,
  )
}

export function valuesOf(device: Device, projectId: string): Promise<Record<string, string>> {
  return device.withVault(
    ({ secrets }, project) =>
      Object.fromEntries(
        secrets.list(project).map(({ id, values }) => [values.name, secrets.open(id).values.value]),
      ),
    projectId,
  )
}
