import { readFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import { autolinking, compare, MODULES, moduleSources } from './expo'

type Apple = {
  modules: {
    pods: { podspecDir: string }[]
    modules: { class: string }[]
    appDelegateSubscribers: string[]
  }[]
}

export type AndroidLinking = {
  configuration?: { buildFromSource?: string[] }
  modules: {
    projects?: { sourceDir: string; modules: { classifier: string }[]; packages: string[] }[]
  }[]
}

const read = (path: string): string => readFileSync(join(MODULES, path), 'utf8')

/** Every class that Expo must know of is linked, under the name that TypeScript asks for. */
export async function checkLinking(): Promise<string[]> {
  const swift = moduleSources('.swift').filter((path) => /(Module|Subscriber)\.swift$/.test(path))
  const kotlin = moduleSources('.kt').filter((path) => /(Module|Package)\.kt$/.test(path))

  const apple = (await autolinking<Apple>('resolve', 'apple')).modules
    .filter(({ pods }) => pods.some(({ podspecDir }) => podspecDir.startsWith(MODULES)))
    .flatMap((pod) => [...pod.modules.map((module) => module.class), ...pod.appDelegateSubscribers])
  const android = (await autolinking<AndroidLinking>('resolve', 'android')).modules
    .flatMap(({ projects = [] }) => projects)
    .filter(({ sourceDir }) => sourceDir.startsWith(MODULES))
    .flatMap((project) => [
      ...project.modules.map((module) => module.classifier),
      ...project.packages,
    ])

  const classIn = (path: string): string =>
    /class (\w+) ?: (Module|Package|ExpoAppDelegateSubscriber)\b/.exec(read(path))?.[1] ??
    basename(path)
  const qualified = (path: string): string =>
    `${/^package (.+)/.exec(read(path))?.[1]}.${classIn(path)}`

  return [
    ...(await installedTwice()),
    ...compare('link on iOS', apple, swift.map(classIn)),
    ...compare('link on Android', android, kotlin.map(qualified)),
    ...[...swift, ...kotlin].flatMap((path) => {
      const name = /^\s*Name\("(\w+)"\)/m.exec(read(path))?.[1]
      const index = path.replace(/[/\\].*/, '/index.ts')
      return name && !read(index).includes(`'${name}'`) ? [`${index} doesn’t ask for ${name}`] : []
    }),
  ]
}

/** Only one copy of a native library can be linked, and the other's JavaScript would call into it. */
async function installedTwice(): Promise<Set<string>> {
  type Report = { duplicates: { name: string }[] }
  const reports = await Promise.all([
    autolinking<Report>('verify', 'apple'),
    autolinking<Report>('verify', 'android'),
  ])
  return new Set(
    reports.flatMap(({ duplicates }) => duplicates.map(({ name }) => `${name} is installed twice`)),
  )
}
