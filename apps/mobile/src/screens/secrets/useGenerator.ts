import type { Vault } from '@mortise/core/app/vault'
import { useNavigation, useRoute } from '@react-navigation/native'
import { useEffect } from 'react'
import { useVault } from '../../hooks/useVault'

const placeFor = (editorKey: string): string => `generated:${editorKey}`

/** A route's params outlive a lock, so the value goes back to its editor among the sealed drafts. */
export function handBack({ drafts }: Vault, editorKey: string, value: string): void {
  drafts.put(placeFor(editorKey), { value })
}

/** Gives the function that opens the Generator. */
export function useGenerator(onUse: (value: string) => void): () => void {
  const { drafts } = useVault()
  const navigation = useNavigation()
  const { key } = useRoute()
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const generated = drafts.get<{ value: string }>(placeFor(key))
        if (!generated) return
        drafts.discard(placeFor(key))
        onUse(generated.value)
      }),
    [navigation, drafts, key, onUse],
  )
  return () => navigation.navigate('Generator', { editorKey: key })
}
