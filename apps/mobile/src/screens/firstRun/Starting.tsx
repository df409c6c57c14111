import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { LoadingState } from '../../components/states'
import { useSlow } from '../../hooks/useSlow'
import { useBarOffset } from '../../styles/layout'
import { BlankShield } from '../lock/BlankShield'

const SLOW_MS = 1000

/** Most launches are over at once. A first run on a slow network says that it is working. */
export function Starting(): ReactNode {
  const bottom = useBarOffset()
  const slow = useSlow(true, SLOW_MS)
  return (
    <>
      <BlankShield label="Mortise is starting" />
      {slow && (
        <View style={[styles.foot, { bottom }]}>
          <LoadingState label="Looking for your vault" />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({ foot: { position: 'absolute', left: 0, right: 0 } })
