/** 20000 as "20,000". Hermes's `toLocaleString` is too slow to call for each row. */
export function grouped(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',')
}

/** "1 secret", "2,000 secrets". */
export function countOf(count: number, noun: string, plural: string = `${noun}s`): string {
  return `${grouped(count)} ${count === 1 ? noun : plural}`
}
