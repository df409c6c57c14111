import { checkBundles } from './checks/bundles'
import { checkLinking } from './checks/linking'
import { checkPermissions } from './checks/permissions'
import { checkKotlin, checkSwift } from './checks/syntax'

/** Each gives the problems that it found. None needs Apple's or Android's SDK. */
const CHECKS = new Map<string, () => string[] | Promise<string[]>>([
  ['swift', checkSwift],
  ['kotlin', checkKotlin],
  ['linking', checkLinking],
  ['permissions', checkPermissions],
  ['bundles', checkBundles],
])

async function problemsOf(name: string): Promise<string[]> {
  const check = CHECKS.get(name)
  if (!check) return [`No such check. Choose from: ${Array.from(CHECKS.keys()).join(', ')}.`]
  try {
    return await check()
  } catch (error) {
    return [String(error)]
  }
}

async function main(names: string[]): Promise<void> {
  for (const name of names.length > 0 ? names : CHECKS.keys()) {
    const problems = await problemsOf(name)
    console.log(
      [`${problems.length === 0 ? 'ok    ' : 'FAILED'} ${name}`, ...problems].join('\n  '),
    )
    if (problems.length > 0) process.exitCode = 1
  }
}

void main(process.argv.slice(2))
