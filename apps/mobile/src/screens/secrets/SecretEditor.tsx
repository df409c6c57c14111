import type { Vault } from '@mortise/core/app/vault'
import { SECRET_KIND_LABELS } from '@mortise/core/entities/secret'
import { guessKind } from '@mortise/core/secrets/hints'
import type { SecretValues } from '@mortise/core/secrets/secrets'
import { useMemo, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { EditorFrame } from '../../components/EditorFrame'
import { Group, SectionTitle } from '../../components/Group'
import { Chip, Pills } from '../../components/Pill'
import { Segmented } from '../../components/Segmented'
import { TextField } from '../../components/TextField'
import { useEditor } from '../../hooks/useEditor'
import { useVault } from '../../hooks/useVault'
import { optionsOf } from '../../lib/options'
import type { RouteParams, ScreenProps } from '../../stacks/routeTypes'
import { EnvironmentRow } from '../environments/EnvironmentRow'
import {
  chosenEnvironment,
  environmentAt,
  useEnvironmentNames,
} from '../environments/useEnvironments'
import { DeletedNotice } from '../trash/DeletedNotice'
import { ExpiryField } from './ExpiryField'
import { SettleNotice } from './SettleNotice'
import { ValueField } from './ValueField'
import { WhenReadable } from './WhenReadable'

const KINDS = optionsOf(SECRET_KIND_LABELS)

export function SecretEditor({ route }: ScreenProps<'SecretEditor'>): ReactNode {
  return (
    <WhenReadable secretId={route.params.secretId}>
      <SecretForm {...route.params} />
    </WhenReadable>
  )
}

function SecretForm(params: RouteParams['SecretEditor']): ReactNode {
  const { projectId, secretId: id } = params
  const { secrets } = useVault()
  const environments = useEnvironmentNames(projectId)
  const { values, errors, set, frame } = useEditor({
    entity: 'secret',
    draftId: id ?? projectId,
    open: (vault) => (id ? secrets.open(id) : { values: startingValues(vault, params) }),
    save: (_vault, typed, from) =>
      id
        ? secrets.save({ entity: 'secret', id, projectId, ...from }, typed)
        : secrets.create(projectId, typed),
  })
  const { name, value, environment } = values
  const review = useMemo(
    () => secrets.review({ projectId, id }, { name, value, environment }),
    [secrets, projectId, id, name, value, environment],
  )
  const suggestion = review.nameHint?.suggestion
  const [guessing, setGuessing] = useState(() => !id && values.kind === guessKind(name, value))

  function setAndGuess(changes: { name?: string; value?: string }): void {
    const next = { name, value, ...changes }
    set(guessing ? { ...changes, kind: guessKind(next.name, next.value) } : changes)
  }

  return (
    <EditorFrame title={id ? 'Edit secret' : 'New secret'} {...frame}>
      <DeletedNotice projectId={projectId} id={id} />
      {id !== undefined && <SettleNotice secretId={id} />}
      <View>
        <TextField
          exact
          label="Name"
          placeholder="API_KEY"
          autoCapitalize="characters"
          autoFocus={name === ''}
          value={name}
          error={errors.name ?? (name === '' ? undefined : review.errors.name)}
          hint={review.nameHint?.message}
          onChangeText={(typed) => setAndGuess({ name: typed })}
        />
        {suggestion && (
          <Pills>
            <Chip label={`Use ${suggestion}`} onPress={() => setAndGuess({ name: suggestion })} />
          </Pills>
        )}
      </View>
      <ValueField
        label="Value"
        saved={id !== undefined}
        value={value}
        facts={review}
        error={review.errors.value}
        onChange={(typed) => setAndGuess({ value: typed })}
      />
      {environments.length > 0 && (
        <Group>
          <EnvironmentRow
            names={environments}
            value={environment}
            onChange={(next) => set({ environment: next })}
          />
        </Group>
      )}
      <View>
        <SectionTitle title="Kind" />
        <Segmented
          label="Kind"
          options={KINDS}
          value={values.kind}
          onChange={(kind) => {
            setGuessing(false)
            set({ kind })
          }}
        />
      </View>
      <ExpiryField
        value={values.expiresAt}
        error={errors.expiresAt}
        suggested={review.suggestedExpiry}
        onChange={(expiresAt) => set({ expiresAt })}
      />
      <TextField
        multiline
        label="Note"
        autoCorrect={false}
        spellCheck={false}
        autoComplete="off"
        placeholder="Where it is used, or how to rotate it"
        value={values.note}
        error={errors.note}
        onChangeText={(note) => set({ note })}
      />
    </EditorFrame>
  )
}

function startingValues(
  vault: Vault,
  { projectId, gap }: RouteParams['SecretEditor'],
): Partial<SecretValues> {
  if (!gap) return { environment: chosenEnvironment(vault, projectId) }
  const { name, kind } = vault.secrets.get(gap.likeId).values
  return { name, kind, environment: environmentAt(vault, projectId, gap.position) }
}
