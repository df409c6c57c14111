import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { color, floatingShadow, radius, space } from '../../styles/tokens'
import type { Action } from '../Button'
import { Icon } from '../Icon'
import { IconButton } from '../IconButton'
import { Text } from '../Text'
import { Touchable } from '../Touchable'

const ICONS = { success: CircleCheck, accent: Info, danger: CircleAlert }
/** A banner can't scroll, so it has to fit a phone on its side. */
const MAX_SCALE = 1.5

export type Toast = { message: string; detail?: string; tone?: keyof typeof ICONS; action?: Action }

type Props = Toast & { open: boolean; onHide: () => void }

export function Banner({
  message,
  detail,
  tone = 'success',
  action,
  open,
  onHide,
}: Props): ReactNode {
  useAnnouncement(message)
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} aria-hidden={!open} style={styles.banner}>
      <Icon icon={ICONS[tone]} tone={tone} />
      <View style={styles.texts}>
        <Text
          variant="body"
          numberOfLines={tone === 'success' ? 2 : undefined}
          maxFontSizeMultiplier={MAX_SCALE}
        >
          {message}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" tone="secondary" maxFontSizeMultiplier={MAX_SCALE}>
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <Touchable
          disabled={!open}
          onPress={() => {
            onHide()
            action.onPress()
          }}
          style={styles.action}
        >
          <Text variant="strong" tone="accent" maxFontSizeMultiplier={MAX_SCALE}>
            {action.label}
          </Text>
        </Touchable>
      )}
      <IconButton icon={X} label="Dismiss" tone="secondary" disabled={!open} onPress={onHide} />
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '92%',
    marginTop: space.sm,
    padding: space.xs,
    paddingLeft: space.lg,
    borderRadius: 16,
    backgroundColor: color.raised,
    boxShadow: floatingShadow,
  },
  texts: { flex: 1, marginLeft: space.md, paddingVertical: space.xs },
  action: { paddingHorizontal: space.md, borderRadius: radius.pill },
})
