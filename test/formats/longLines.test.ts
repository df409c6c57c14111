import { execFileSync } from 'node:child_process'

// V8 stops optimizing patterns once a process has compiled many, and each repeat then takes stack.
test('a 5 MB word is read by an engine that doesn’t optimize patterns', () => {
  const script = `
    const word = 'a'.repeat(5 * 1024 * 1024 - 2)
    const { readEnv } = require('@mortise/formats/env/read')
    const { recogniseLink } = require('@mortise/formats/links/recognise')
    const reasons = [word, word + '=1'].map((text) => readEnv(text).skipped[0].reason)
    console.log(JSON.stringify([...reasons, recogniseLink(word).href]))`
  const flags = ['--no-regexp-optimization', '--require', 'tsx/cjs']
  const output = execFileSync(process.execPath, [...flags, '--eval', script], { encoding: 'utf8' })
  expect(JSON.parse(output)).toEqual(['noEquals', 'badKey', null])
})
