import type { Highlighted } from '@mortise/core/search/highlight'
import { Fragment, type ReactNode } from 'react'
import { StyleSheet, Text } from 'react-native'
import { ink, wash } from '../../styles/tokens'

/** Goes inside a `Text`, whose face and size it keeps. */
export function Marked({ text, ranges }: Highlighted): ReactNode {
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text style={styles.match}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  )
}

const styles = StyleSheet.create({
  match: { fontWeight: '700', color: ink.accent, backgroundColor: wash('accent') },
})
