import { count } from '../tally'
import type { Turn } from '../turn'
import { must, mustEqual } from '../violation'

/** The store lost or refused a commit, or a job indexed all that had arrived without waiting. */
const CAUSES_OF_GAPS = [
  'store rolled back',
  'forgotten push',
  'failed records',
  'back up',
  'restore backup',
  'turn sync on',
]

/** The status never claims more than is so, and no commit is shown ahead of its parents without cause. */
export function checkStatus({ device, view, wire, happened, tally }: Turn): void {
  const { store, label, pending, health, notices } = device.status
  const unsent = view.saves.filter(({ commitId }) => !wire.everPushed.has(commitId)).length
  if (store !== null && unsent > 0) {
    const holds = `${device.name} holds ${unsent} commits that the store never had`
    must(pending >= unsent, `${holds}, and counts ${pending} as pending`)
    must(label !== 'Up to date', `${holds}, and says “${label}”`)
    count(tally.checked, 'statuses with changes pending')
  }

  const gaps = view.hasGaps()
  must(
    !gaps || CAUSES_OF_GAPS.some((cause) => happened.has(cause)),
    `${device.name} shows a commit whose parent is still on its way`,
  )
  mustEqual(
    `Whether ${device.name} reports missing commits`,
    {
      counted: health.missing > 0,
      told: notices.some(({ about }) => about === 'missing'),
    },
    { counted: gaps, told: gaps },
  )
  if (gaps) count(tally.checked, 'statuses with a gap')
}
