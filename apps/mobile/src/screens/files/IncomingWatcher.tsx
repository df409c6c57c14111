import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import { useFailure } from '../../hooks/useToast'
import { useVault } from '../../hooks/useVault'

/** Mounted once per unlock, inside the navigation container. Asks where shared files should go. */
export function IncomingWatcher(): null {
  const { incoming } = useVault().files
  const navigation = useNavigation()
  const showFailure = useEffectEvent(useFailure())
  useEffect(
    () =>
      incoming.watch(
        () => navigation.navigate('IncomingFiles'),
        (error) => showFailure(error),
      ),
    [incoming, navigation],
  )
  return null
}
