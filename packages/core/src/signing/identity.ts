import type { Identity } from '@mortise/formats/signing/identity'
import { summarizeCertificates } from '@mortise/formats/signing/summary'
import { hasCode } from '../lib/errors'
import { setFields } from '../log/edits'
import { titleOf } from '../log/item'
import { sameValue } from '../log/values'
import type { Receipt } from '../log/writer'
import type { VaultContext } from '../vault/context'

export function rememberedPassword({ log }: VaultContext, id: string): string | null {
  return log.items.manyFull('file', [id])[0]?.values.password ?? null
}

/**
 * Records what an opened .p12 holds, so that it can be checked against profiles without its
 * password. `password` is null unless the user asked for it to be remembered.
 */
export async function recordIdentity(
  context: VaultContext,
  id: string,
  identity: Identity,
  password: string | null,
): Promise<Receipt | null> {
  const file = context.log.items.get('file', id)
  const signing = summarizeCertificates(identity.certificates)
  const summary = sameValue(signing, file.values.signing) ? [] : [setFields(file, { signing })]
  if (password !== null && password !== rememberedPassword(context, id)) {
    const edits = [...summary, setFields(file, { password })]
    return context.log.commit(`Remembered the password of ${titleOf(file)}`, edits)
  }
  if (!file.deleted) {
    await context.log
      .commit(`Read the certificates of ${titleOf(file)}`, summary)
      .catch((error: unknown) => {
        // The user only asked to look, and the next look records it.
        if (!hasCode(error, 'diskFull')) throw error
      })
  }
  return null
}

export async function forgetPassword(context: VaultContext, id: string): Promise<Receipt | null> {
  if (rememberedPassword(context, id) === null) return null
  const file = context.log.items.get('file', id)
  return context.log.commit(`Forgot the password of ${titleOf(file)}`, [
    setFields(file, { password: null }),
  ])
}
