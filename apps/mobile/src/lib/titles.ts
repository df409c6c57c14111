/** An item whose name fails its check has an empty one, and its row carries the "Unreadable" pill. */
export function nameOf(item: { values: { name: string } }): string {
  return item.values.name || 'Name unknown'
}
