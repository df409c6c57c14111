import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState, type Dispatch, type SetStateAction } from 'react'
import { useApp } from './useApp'

/** State that says what is revealed. It goes back to `concealed` when the user leaves the screen or the app. */
export function useConcealing<State>(concealed: State): [State, Dispatch<SetStateAction<State>>] {
  const { covered } = useApp()
  const [state, setState] = useState(concealed)
  useFocusEffect(
    useCallback(() => {
      const unsubscribe = covered.subscribe(() => setState(concealed))
      return () => {
        unsubscribe()
        setState(concealed)
      }
    }, [covered, concealed]),
  )
  return [state, setState]
}
