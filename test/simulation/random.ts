import { createCipheriv, createHash } from 'node:crypto'

export type Random = {
  bytes(length: number): Uint8Array
  /** Both ends included. */
  between(least: number, most: number): number
  chance(probability: number): boolean
  pick<const Choices extends readonly unknown[]>(choices: Choices): Picked<Choices>
  weighted<Choice extends { weight: number }>(choices: readonly Choice[]): Choice
  /** About half of them, in their order. */
  some<Choice>(choices: readonly Choice[]): Choice[]
}

type Picked<Choices extends readonly unknown[]> = Choices extends readonly [unknown, ...unknown[]]
  ? Choices[number]
  : Choices[number] | undefined

/** A keystream, so that the same name gives the same choices on every machine. */
export function createRandom(name: string): Random {
  const key = createHash('sha256').update(name).digest()
  const stream = createCipheriv('aes-256-ctr', key, Buffer.alloc(16))
  let pool = Buffer.alloc(0)

  function bytes(length: number): Buffer {
    if (pool.length < length) pool = stream.update(Buffer.alloc(Math.max(length, 4096)))
    const taken = pool.subarray(0, length)
    pool = pool.subarray(length)
    return taken
  }

  const fraction = (): number => bytes(4).readUInt32BE() / 2 ** 32
  const between: Random['between'] = (least, most) =>
    least + Math.floor(fraction() * (most - least + 1))

  return {
    bytes,
    between,
    chance: (probability) => fraction() < probability,
    pick: (choices) => choices[between(0, choices.length - 1)] as Picked<typeof choices>,
    weighted(choices) {
      let left = fraction() * choices.reduce((sum, { weight }) => sum + weight, 0)
      return choices.find(({ weight }) => (left -= weight) < 0)!
    },
    some: (choices) => choices.filter(() => fraction() < 0.5),
  }
}
