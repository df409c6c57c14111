import { tickItem } from '@mortise/formats/markdown/checklist'
import { readPreviewMessage } from '@mortise/formats/markdown/messages'
import { useEffect, useEffectEvent, useState, type ReactNode, type RefObject } from 'react'
import { useWindowDimensions } from 'react-native'
import { ErrorState, LoadingState } from '../../components/states'
import { useApp } from '../../hooks/useApp'
import { useCopy } from '../../hooks/useCopy'
import { useFailure } from '../../hooks/useToast'
import { useVault } from '../../hooks/useVault'
import { useVisit } from '../links/useVisit'
import { PageView } from '../viewers/PageView'
import type { Note } from './useNote'

/** `scrollRef` outlives the preview, so that it comes back where it was after an edit. */
type Props = { note: Note; typing: boolean; scrollRef: RefObject<number> }

/** `shows` is `text` with the ticks made in the page since, which need no new page. */
type Page = { html: string; text: string; shows: string; edition: string }

/** A longer note takes longer to draw, so it waits for a longer pause in the typing. */
function pauseMs(text: string): number {
  return Math.min(250 + text.length / 50, 3000)
}

export function NotePreview({ note, typing, scrollRef }: Props): ReactNode {
  const { text } = note.values
  const vault = useVault()
  const { clock } = useApp().device
  const copy = useCopy()
  const visit = useVisit()
  const showFailure = useFailure()
  const textScale = useWindowDimensions().fontScale
  const [page, setPage] = useState<Page | null>(null)
  const [failed, setFailed] = useState(false)
  const [redraws, setRedraws] = useState(0)
  const redraw = (): void => setRedraws((count) => count + 1)
  const edition = `${redraws} ${textScale}`
  const current = page?.shows === text && page.edition === edition
  const wait = page && typing ? pauseMs(text) : 0

  const fail = useEffectEvent((error: unknown) => {
    setFailed(true)
    showFailure(error)
  })
  useEffect(() => {
    if (current) return
    let wanted = true
    const cancel = clock.after(wait, () => {
      vault.notes.preview(text, { scrollY: scrollRef.current, textScale }).then(
        (html) => {
          if (!wanted) return
          setPage({ html, text, shows: text, edition })
          setFailed(false)
        },
        (error: unknown) => wanted && fail(error),
      )
    })
    return () => {
      wanted = false
      cancel()
    }
  }, [vault, clock, current, wait, text, textScale, edition, scrollRef])

  const arrived = useEffectEvent((id: string) => text.includes(id) && redraw())
  useEffect(() => vault.files.onArrival((id) => arrived(id)), [vault])

  function receive(json: string): void {
    const message = readPreviewMessage(json)
    switch (message?.type) {
      case 'scroll':
        scrollRef.current = message.y
        return
      case 'loaded':
        return setPage((now) => now && { ...now, shows: now.text })
      case 'tick':
        setPage((now) => now && { ...now, shows: tickItem(now.shows, message) })
        return note.tick(message)
      case 'settle':
        return note.settle(message)
      case 'copy':
        return copy('code', message.text)
      case 'link':
        return visit(message.url)
    }
  }

  if (failed && !current) {
    return (
      <ErrorState
        title="Can’t show the preview"
        message="The note itself is unchanged, and you can still edit it."
        action={{ label: 'Try again', onPress: redraw }}
      />
    )
  }
  if (!page) return <LoadingState label="Opening the note" />
  return <PageView html={page.html} label="Preview" onMessage={receive} />
}
