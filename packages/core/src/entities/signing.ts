import { z } from 'zod'
import { field } from './declaration'

/** What lists need from a signing file without opening it. Certificates go by SHA-256 fingerprint. */
const summarySchema = z.object({
  expiresAt: z.number(),
  certificates: z.array(z.string()),
  withPrivateKey: z.array(z.string()),
})

export const signingFields = {
  signing: field({
    label: 'Signing details',
    schema: summarySchema.nullable(),
    initial: null,
    hidden: true,
    permanent: true,
  }),
  password: field(
    { label: 'Password', schema: z.string().nullable(), initial: null, masked: true },
    { lazy: true },
  ),
}
