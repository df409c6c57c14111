import { Buffer } from 'node:buffer'
import openssl from 'node:crypto'
import { createOpensslCrypto } from '@mortise/core/adapters/opensslCrypto'
import type { Crypto } from '@mortise/core/ports/crypto'

export const nodeCrypto: Crypto = createOpensslCrypto(openssl, Buffer)
