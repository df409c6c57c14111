import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../styles/tokens'

/** The buttons at the end of a form, the main one first. */
export function Buttons({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.buttons}>{children}</View>
}

const styles = StyleSheet.create({ buttons: { gap: space.sm } })
