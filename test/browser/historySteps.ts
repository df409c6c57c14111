import type { SecretValues } from '@mortise/core/secrets/secrets'
import type { Locator } from '@playwright/test'
import type { Device } from './support/device'

/** The card of one version, such as "Value before". */
export function version(device: Device, name: string): Locator {
  return device.getByRole('group', { name, exact: true })
}

export function press(card: Locator, name: string): Promise<void> {
  return card.getByRole('button', { name }).click()
}

export function secretsOf(device: Device, projectId: string): Promise<SecretValues[]> {
  return device.withVault(
    ({ secrets }, id) => secrets.list(id).map((secret) => secrets.open(secret.id).values),
    projectId,
  )
}

export async function editSecret(
  device: Device,
  projectId: string,
  name: string,
  values: Partial<SecretValues> | 'delete',
): Promise<void> {
  await device.withVault(
    ({ secrets, trash }, { projectId, name, values }) => {
      const secret = secrets.list(projectId).find((each) => each.values.name === name)!
      return values === 'delete'
        ? trash.delete([secret])
        : secrets.save(secrets.open(secret.id), values)
    },
    { projectId, name, values },
  )
}
