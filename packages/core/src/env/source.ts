import { checkEnvSize, readEnvInSteps, type EnvContents } from '@mortise/formats/env/read'
import { decodeText, TextError } from '@mortise/formats/text'
import { MortiseError } from '../lib/errors'
import { type JobOptions, pauseFor } from '../lib/job'
import type { Clock } from '../ports/clock'
import type { OutsideFile } from '../ports/disk'

export async function readEnvFile(file: OutsideFile): Promise<string> {
  try {
    checkEnvSize(file.size)
    return decodeText(await file.read(0, file.size))
  } catch (error) {
    throw forUser(error)
  } finally {
    await file.release()
  }
}

export async function readEnvText(
  clock: Clock,
  text: string,
  job: JobOptions,
): Promise<EnvContents> {
  const pause = pauseFor(clock, job)
  try {
    const steps = readEnvInSteps(text)
    for (;;) {
      const step = steps.next()
      if (step.done) return step.value
      await pause(step.value)
    }
  } catch (error) {
    throw forUser(error)
  }
}

function forUser(error: unknown): unknown {
  if (!(error instanceof TextError)) return error
  return new MortiseError(error.code === 'tooLarge' ? 'tooLarge' : 'invalid', error.message)
}
