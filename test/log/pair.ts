import type { ItemRef } from '@mortise/core/entities/entities'
import type { Receipt } from '@mortise/core/log/writer'
import type { SecretValues } from '@mortise/core/secrets/secrets'
import { createReplica, exchange, type Replica } from '../support/replica'

/** Two devices that both hold one project with one secret. */
export async function createPair(): Promise<{
  phone: Replica
  tablet: Replica
  projectId: string
  ref: ItemRef<'secret'>
}> {
  const phone = createReplica('Phone')
  const tablet = createReplica('Tablet')
  const { id: projectId } = await phone.projects.create({ name: 'Shop' })
  const { id } = await phone.secrets.create(projectId, { name: 'API_KEY', value: 'first' })
  await exchange(phone, tablet)
  return { phone, tablet, projectId, ref: { entity: 'secret', id, projectId } }
}

export async function edit(
  device: Replica,
  ref: ItemRef,
  values: Partial<SecretValues>,
): Promise<Receipt> {
  return (await device.secrets.save(device.secrets.open(ref.id), values))!
}

export function valueOf(device: Replica, ref: ItemRef): string {
  return device.secrets.open(ref.id).values.value
}

export function offered(device: Replica, ref: ItemRef): (string | null)[] {
  return device.conflicts
    .of(ref)
    .flatMap((conflict) => conflict.rivals.map((rival) => device.conflicts.text(conflict, rival)))
}
