import type { ServerDevice } from '@mortise/core/server/devices'
import { storeName } from '@mortise/core/sync/places'
import QrIcon from 'lucide-react-native/icons/qr-code'
import Smartphone from 'lucide-react-native/icons/smartphone'
import { useEffect, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import useSWR from 'swr'
import { Group } from '../../components/Group'
import { Chip } from '../../components/Pill'
import { Row } from '../../components/Row'
import { ActionRow } from '../../components/rows'
import { Screen } from '../../components/Screen'
import { ScrollBody } from '../../components/ScrollBody'
import { ErrorState, LoadingState } from '../../components/states'
import { useAction } from '../../hooks/useAction'
import { useApp, useObserved } from '../../hooks/useApp'
import { useNow } from '../../hooks/useNow'
import { useSheets } from '../../hooks/useSheets'
import { useToast } from '../../hooks/useToast'
import { failureMessage, relativeTime, shortDate } from '../../lib/wording'
import type { ScreenProps } from '../../stacks/routeTypes'
import { space } from '../../styles/tokens'

/** A device that has just paired gives its name a moment later. */
const REFRESH_MS = 3000

const KEEPS =
  'A revoked device stops syncing, but keeps what it already has, the vault’s key included. If it is lost or stolen, rotate the secrets that matter.'

export function DevicesScreen({ navigation, route }: ScreenProps<'Devices'>): ReactNode {
  const { server, sync } = useApp()
  const { store } = useObserved(sync.status)
  const now = useNow()
  const { data, error, isValidating, mutate } = useSWR(route.key, server.devices, {
    refreshInterval: REFRESH_MS,
    shouldRetryOnError: false,
  })
  useEffect(() => navigation.addListener('focus', () => mutate()), [navigation, mutate])

  return (
    <Screen title="Devices" subtitle={store ? storeName(store) : undefined}>
      <ScrollBody>
        {error && !isValidating ? (
          <ErrorState
            title="Can’t list the devices"
            message={failureMessage(error)}
            action={{ label: 'Try again', onPress: () => mutate() }}
          />
        ) : data ? (
          <>
            <Group>
              <ActionRow
                icon={QrIcon}
                label="Pair another device"
                onPress={() => navigation.navigate('PairDevice')}
              />
            </Group>
            <Group title="With access" footer={KEEPS}>
              {data.map((device) => (
                <DeviceRow key={device.id} device={device} now={now} onRevoked={() => mutate()} />
              ))}
            </Group>
          </>
        ) : (
          <LoadingState label="Asking the server" />
        )}
      </ScrollBody>
    </Screen>
  )
}

type RowProps = { device: ServerDevice; now: number; onRevoked: () => void }

function DeviceRow({ device, now, onRevoked }: RowProps): ReactNode {
  const { server } = useApp()
  const sheets = useSheets()
  const toast = useToast()
  const { run } = useAction()
  const name = device.name ?? 'Unnamed device'
  const seen = device.isThisDevice ? 'This device' : `Seen ${relativeTime(device.lastSeenAt, now)}`

  async function revoke(): Promise<void> {
    if (!(await server.revoke(device.id))) return
    toast({ message: `Revoked ${name}` })
    onRevoked()
  }

  const ask = (): void =>
    sheets.confirm({
      title: `Revoke ${name}?`,
      message: KEEPS,
      confirmLabel: 'Revoke access',
      destructive: true,
      onConfirm: () => run(revoke),
    })

  return (
    <Row
      icon={Smartphone}
      label={name}
      detail={`${seen} · added ${shortDate(device.addedAt)}`}
      actions={
        device.isThisDevice ? undefined : (
          <View style={styles.revoke}>
            <Chip label="Revoke" aria-label={`Revoke ${name}`} onPress={ask} />
          </View>
        )
      }
    />
  )
}

const styles = StyleSheet.create({ revoke: { marginRight: space.sm } })
