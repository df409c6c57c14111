import { entityRule } from '@mortise/core/entities/entities'
import type { Hit, HitDetails } from '@mortise/core/search/search'
import { useNavigation } from '@react-navigation/native'
import { Fragment, memo, type ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { CopyButton } from '../../components/CopyButton'
import { Row, type RowProps } from '../../components/Row'
import { LinkRow } from '../../components/rows'
import { Text } from '../../components/Text'
import { useCopy } from '../../hooks/useCopy'
import { useVault } from '../../hooks/useVault'
import { ENTITY_LOOKS } from '../history/looks'
import { SavedLinkRow } from '../links/SavedLinkRow'
import { Marked } from './Marked'

export const HitRow = memo(function HitRow({ hit }: { hit: Hit }): ReactNode {
  const { navigate } = useNavigation()
  const { entity, id, projectId } = hit.item
  const details = hit.details()
  const row = describe(hit, details)

  function open(): void {
    Keyboard.dismiss()
    if (entity === 'secret') navigate('SecretEditor', { projectId, secretId: id })
    else if (entity === 'note') navigate('NoteEditor', { projectId, noteId: id })
    else if (entity === 'file') navigate('ViewFile', { projectId, fileId: id })
    else navigate('Project', { projectId })
  }

  if (entity === 'link') return <SavedLinkRow {...row} linkId={id} />
  if (entity === 'secret')
    return <SecretHit {...row} id={id} environment={details.environment} onPress={open} />
  return <LinkRow {...row} onPress={open} />
})

function describe({ item }: Hit, { title, tags, snippet, environment }: HitDetails): RowProps {
  return {
    ...ENTITY_LOOKS[item.entity],
    label: title.text,
    richLabel: <Marked {...title} />,
    detail: (
      <Text variant="caption" tone="secondary" numberOfLines={2}>
        {snippet ? <Marked {...snippet} /> : entityRule(item.entity).label}
        {environment !== null && !snippet && ` · ${environment}`}
        {tags.map((tag, index) => (
          <Fragment key={tag.text}>
            {index === 0 ? ' tagged ' : ', '}
            <Marked {...tag} />
          </Fragment>
        ))}
      </Text>
    ),
  }
}

type SecretProps = RowProps & { id: string; environment: string | null }

function SecretHit({ id, environment, ...row }: SecretProps): ReactNode {
  const { secrets } = useVault()
  const copy = useCopy()
  const name = environment === null ? row.label : `${row.label} in ${environment}`
  const copyValue = (): void => copy(name, () => secrets.open(id).values.value)
  return (
    <Row
      {...row}
      onLongPress={copyValue}
      actions={<CopyButton what={name} onPress={copyValue} />}
    />
  )
}
