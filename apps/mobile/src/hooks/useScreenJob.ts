import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useJob } from './useJob'

/** `useJob` for work that closing its screen cancels too. */
export function useScreenJob(): ReturnType<typeof useJob> {
  const navigation = useNavigation()
  const job = useJob()
  const cancel = job.progress?.onCancel
  useEffect(() => cancel && navigation.addListener('beforeRemove', cancel), [navigation, cancel])
  return job
}
