/** Gives each owner a value of its own, made on first use and dropped with the owner. */
export function onePer<Owner extends object, Value>(create: () => Value): (owner: Owner) => Value {
  const values = new WeakMap<Owner, Value>()
  return (owner) => {
    if (!values.has(owner)) values.set(owner, create())
    return values.get(owner)!
  }
}
