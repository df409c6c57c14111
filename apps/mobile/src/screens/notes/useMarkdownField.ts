import type { Attached } from '@mortise/formats/markdown/attachments'
import { insertAttachments, type Editing } from '@mortise/formats/markdown/toolbar'
import { continueOnReturn, straightenInCode } from '@mortise/formats/markdown/typing'
import { useLayoutEffect, useRef, useState } from 'react'
import type { TextInputProps } from 'react-native'

type Selection = Editing['selection']

export type MarkdownField = {
  input: Pick<TextInputProps, 'value' | 'selection' | 'onChangeText' | 'onSelectionChange'>
  cursor(): number
  apply(action: (editing: Editing) => Editing): void
  /** At the cursor, unless `at` says where. An image that is already in the text is left out. */
  insert(images: readonly Attached[], at?: number): void
}

/** Its functions act on the text as it is when they are called, however long ago they were handed out. */
export function useMarkdownField(text: string, onChange: (text: string) => void): MarkdownField {
  const latest = useRef({ text, onChange })
  const selected = useRef<Selection>({ start: Infinity, end: Infinity })
  // Set only until the user next types or moves: a field whose selection is always set fights the keyboard.
  const [placed, setPlaced] = useState<Selection>()
  useLayoutEffect(() => {
    latest.current = { text, onChange }
  })

  function editing({ start, end }: Selection = selected.current): Editing {
    const now = latest.current.text
    const selection = {
      start: Math.min(start, end, now.length),
      end: Math.min(Math.max(start, end), now.length),
    }
    return { text: now, selection }
  }

  function change(next: { text: string; selection?: Selection }): void {
    latest.current.text = next.text
    selected.current = next.selection ?? selected.current
    setPlaced(next.selection)
    latest.current.onChange(next.text)
  }

  return {
    input: {
      value: text,
      selection: placed,
      onChangeText(typed) {
        const before = editing()
        change(
          continueOnReturn(before, typed) ?? straightenInCode(before, typed) ?? { text: typed },
        )
      },
      onSelectionChange({ nativeEvent }) {
        selected.current = nativeEvent.selection
        setPlaced(undefined)
      },
    },
    cursor: () => editing().selection.end,
    apply: (action) => change(action(editing())),
    insert(images, at) {
      const before = editing(at === undefined ? undefined : { start: at, end: at })
      const absent = images.filter(({ id }) => !before.text.includes(id))
      change(insertAttachments(before, absent))
    },
  }
}
