type Words = Record<string, string>

export const NAME_PARTS: Words = {
  '2.5.4.3': 'Common name',
  '2.5.4.4': 'Surname',
  '2.5.4.5': 'Serial number',
  '2.5.4.6': 'Country',
  '2.5.4.7': 'City',
  '2.5.4.8': 'State or province',
  '2.5.4.9': 'Street',
  '2.5.4.10': 'Organization',
  '2.5.4.11': 'Organizational unit',
  '2.5.4.12': 'Title',
  '2.5.4.13': 'Description',
  '2.5.4.15': 'Business category',
  '2.5.4.17': 'Postal code',
  '2.5.4.42': 'Given name',
  '2.5.4.97': 'Organization ID',
  '0.9.2342.19200300.100.1.1': 'User ID',
  '0.9.2342.19200300.100.1.25': 'Domain component',
  '1.2.840.113549.1.9.1': 'Email',
  '1.3.6.1.4.1.311.60.2.1.1': 'City of incorporation',
  '1.3.6.1.4.1.311.60.2.1.2': 'State of incorporation',
  '1.3.6.1.4.1.311.60.2.1.3': 'Country of incorporation',
}

/** These name both a kind of key and its signature. */
const SELF_NAMED: Words = {
  '1.3.101.112': 'Ed25519',
  '1.3.101.113': 'Ed448',
  '2.16.840.1.101.3.4.3.17': 'ML-DSA-44',
  '2.16.840.1.101.3.4.3.18': 'ML-DSA-65',
  '2.16.840.1.101.3.4.3.19': 'ML-DSA-87',
}

export const KEY_ALGORITHMS: Words = {
  ...SELF_NAMED,
  '1.2.840.113549.1.1.1': 'RSA',
  '1.2.840.113549.1.1.10': 'RSA',
  '1.2.840.10045.2.1': 'EC',
  '1.2.840.10040.4.1': 'DSA',
  '1.3.101.110': 'X25519',
  '1.3.101.111': 'X448',
}

export const CURVES: Words = {
  '1.2.840.10045.3.1.1': 'P-192',
  '1.3.132.0.33': 'P-224',
  '1.2.840.10045.3.1.7': 'P-256',
  '1.3.132.0.34': 'P-384',
  '1.3.132.0.35': 'P-521',
  '1.3.132.0.10': 'secp256k1',
  '1.3.36.3.3.2.8.1.1.7': 'brainpoolP256r1',
  '1.3.36.3.3.2.8.1.1.11': 'brainpoolP384r1',
  '1.3.36.3.3.2.8.1.1.13': 'brainpoolP512r1',
  '1.2.156.10197.1.301': 'SM2',
}

export const SIGNATURES: Words = {
  ...SELF_NAMED,
  '1.2.840.113549.1.1.4': 'RSA with MD5',
  '1.2.840.113549.1.1.5': 'RSA with SHA-1',
  '1.2.840.113549.1.1.10': 'RSA-PSS',
  '1.2.840.113549.1.1.11': 'RSA with SHA-256',
  '1.2.840.113549.1.1.12': 'RSA with SHA-384',
  '1.2.840.113549.1.1.13': 'RSA with SHA-512',
  '1.2.840.113549.1.1.14': 'RSA with SHA-224',
  '1.2.840.10045.4.1': 'ECDSA with SHA-1',
  '1.2.840.10045.4.3.1': 'ECDSA with SHA-224',
  '1.2.840.10045.4.3.2': 'ECDSA with SHA-256',
  '1.2.840.10045.4.3.3': 'ECDSA with SHA-384',
  '1.2.840.10045.4.3.4': 'ECDSA with SHA-512',
  '1.2.840.10040.4.3': 'DSA with SHA-1',
  '2.16.840.1.101.3.4.3.2': 'DSA with SHA-256',
}

export const PURPOSES: Words = {
  '2.5.29.37.0': 'Any purpose',
  '1.3.6.1.5.5.7.3.1': 'TLS server',
  '1.3.6.1.5.5.7.3.2': 'TLS client',
  '1.3.6.1.5.5.7.3.3': 'Code signing',
  '1.3.6.1.5.5.7.3.4': 'Email protection',
  '1.3.6.1.5.5.7.3.8': 'Time stamping',
  '1.3.6.1.5.5.7.3.9': 'OCSP signing',
}
