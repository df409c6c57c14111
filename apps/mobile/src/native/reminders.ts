import type { Clock } from '@mortise/core/ports/clock'
import type { Reminders } from '@mortise/core/ports/device'
import type { Linking } from 'react-native'
import type { RemindersModule } from '../../modules/reminders'

/** iOS keeps this many pending, and doesn't promise which. */
const MAX_PENDING = 64

export function createReminders(
  local: RemindersModule,
  linking: Pick<Linking, 'openSettings'>,
  clock: Clock,
): Reminders {
  let previous: Promise<void> = Promise.resolve()
  return {
    request: () => local.requestPermission(),
    openSettings: () => linking.openSettings(),
    replaceAll(reminders) {
      const nearest = reminders
        .filter(({ at }) => at > clock.now())
        .sort((a, b) => a.at - b.at)
        .slice(0, MAX_PENDING)
      // Two replacements at once would each clear and then both add.
      const replace = (): Promise<void> => local.replaceAll(nearest)
      previous = previous.then(replace, replace)
      return previous
    },
  }
}
