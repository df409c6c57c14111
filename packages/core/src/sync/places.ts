/** A store as any device would name it. */
export type StorePlace = { kind: 'cloud' } | { kind: 'server'; address: string }

export type ServerChoice = { kind: 'server'; address: string; deviceId: string }

/** A store as this device reaches it. Saved in the clear, so it holds no secret. */
export type StoreChoice = { kind: 'cloud' } | ServerChoice

/** A vault's place in a store. A vault without one is local-only. */
export type StoreLink = { choice: StoreChoice; account: string }

export const ICLOUD: StoreChoice = { kind: 'cloud' }

export function placeOf(choice: StoreChoice): StorePlace {
  return choice.kind === 'cloud' ? choice : { kind: 'server', address: choice.address }
}

/** As it stands in a sentence. */
export function storeName(place: StorePlace): string {
  return place.kind === 'cloud' ? 'iCloud' : place.address.replace(/^https?:\/\//, '')
}

/** Not by address, since a server can have several, or be given a new one. */
export function isSameStore(a: StoreLink, b: StoreLink): boolean {
  return a.choice.kind === b.choice.kind && a.account === b.account
}
