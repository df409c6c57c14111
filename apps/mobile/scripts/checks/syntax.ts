import { spawnSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi'
import { MODULES, moduleSources } from './expo'

/** The parser marks what it had to skip as an error, and what it had to invent as an empty token. */
function faultsIn(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) return [node]
  return node.children().flatMap(faultsIn)
}

export function checkSwift(): string[] {
  registerDynamicLanguage({ swift })
  return moduleSources('.swift').flatMap((path) =>
    faultsIn(parse('swift', readFileSync(join(MODULES, path), 'utf8')).root()).map(
      (fault) => `${path}:${fault.range().start.line + 1} doesn’t parse`,
    ),
  )
}

/** Without Android's SDK no import resolves, so of all the compiler's errors only those of syntax count. */
export function checkKotlin(): string[] {
  const args = [
    '-Xrender-internal-diagnostic-names',
    '-d',
    join(tmpdir(), 'mortise-kotlin'),
    ...moduleSources('.kt'),
  ]
  const { error, stderr } = spawnSync('kotlinc', args, { cwd: MODULES, encoding: 'utf8' })
  if (error) return [`kotlinc didn’t run (${error.message}). Install Kotlin and put it on PATH.`]
  const faults = stderr.split('\n').filter((line) => line.includes('[SYNTAX]'))
  const readTheFiles = faults.length > 0 || stderr.includes('[UNRESOLVED_')
  return readTheFiles ? faults : [`kotlinc stopped before reading the files: ${stderr}`]
}
