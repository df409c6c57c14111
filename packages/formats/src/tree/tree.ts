import { overLimit } from '../errors'
import { LIMITS } from '../limits'

export type Leaf = {
  kind: 'string' | 'number' | 'boolean' | 'null' | 'date' | 'data'
  /** As shown: numbers exact, dates in ISO 8601, data in base64. */
  text: string
}

/** An array's keys are its indexes. An object that repeats a key has an entry for each value. */
export type Branch = { kind: 'object' | 'array'; entries: [key: string, value: Tree][] }

export type Tree = Leaf | Branch

export type TreeDocument = { tree: Tree; notice: string | null }

export function checkNesting(depth: number): void {
  if (depth > LIMITS.nesting) {
    throw overLimit(`It is nested more than ${LIMITS.nesting} levels deep.`)
  }
}

export function lineAt(text: string, position: number): number {
  return text.slice(0, position).split(/\r\n?|\n/).length
}
