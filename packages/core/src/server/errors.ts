import { MortiseError } from '../lib/errors'
import { refusalMessages } from '../wire/protocol'

const messages = {
  ...refusalMessages,
  alreadyThere:
    'Another device has already moved this vault to that server. Choose Pair, and use a code from that device.',
  badAddress: 'Enter the server’s address, such as https://vault.example.com.',
  insecureAddress: 'The address must start with https://. Plain HTTP would expose your access.',
  keyMissing: 'This device doesn’t have the key to that token’s vault. The token is still unused.',
  mistypedCode: 'This pairing code has a typo. Compare it with the one on your other device.',
  notMortise: 'That address answered, but not as a Mortise server.',
  notPairingQr: 'That isn’t a Mortise pairing code.',
  otherProtocol: 'The server and this app are too far apart in version. Update the older one.',
  pairingAltered:
    'The key that the server passed on was altered, so it wasn’t used. Show a new code on your other device.',
  redirected: 'That address redirects elsewhere. Enter the address that it leads to.',
  tokenUnreadable: 'This device’s access token can’t be read. Unlock the device and try again.',
  unreachable:
    'Can’t reach the server. Check your connection, the address and the server’s certificate.',
  upstreamDown: 'The server’s proxy answered, but the server behind it didn’t.',
  wrongCodeLength: 'A pairing code has 32 letters and digits.',
}

export type ServerCode = keyof typeof messages

export class ServerError extends MortiseError<ServerCode> {
  constructor(
    code: ServerCode,
    readonly retryAfterMs: number | null = null,
  ) {
    super(code, messages[code])
  }
}

/** For tidying up on a server, which nothing depends on. */
export async function ifPossible(call: Promise<unknown>): Promise<void> {
  await call.catch((error: unknown) => {
    if (!(error instanceof ServerError)) throw error
  })
}
