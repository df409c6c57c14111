/** How often each thing happened, which shows that the runs were not vacuous. */
export type Tally = Record<'actions' | 'faults' | 'conflicts' | 'checked', Record<string, number>>

export function newTally(): Tally {
  return { actions: {}, faults: {}, conflicts: {}, checked: {} }
}

export function count(group: Record<string, number>, name: string, times: number = 1): void {
  if (times > 0) group[name] = (group[name] ?? 0) + times
}

export function formatTally(tally: Tally): string {
  return Object.entries(tally)
    .flatMap(([title, group]) => [
      title,
      ...Object.keys(group)
        .sort()
        .map((name) => `${group[name]!.toLocaleString('en').padStart(11)}  ${name}`),
    ])
    .join('\n')
}
