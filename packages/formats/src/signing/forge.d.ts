// node-forge's index loads RSA, TLS and a random generator. These are the only parts in use.
declare module 'node-forge/lib/asn1' {
  import { asn1 } from 'node-forge'
  export default asn1
}
declare module 'node-forge/lib/util' {
  import { util } from 'node-forge'
  export default util
}
declare module 'node-forge/lib/cipher' {
  import { cipher } from 'node-forge'
  export default cipher
}
declare module 'node-forge/lib/rc2' {
  import { rc2 } from 'node-forge'
  export default rc2
}
declare module 'node-forge/lib/aes'
declare module 'node-forge/lib/des'
