import GitBranch from 'lucide-react-native/icons/git-branch'
import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import type { ComponentProps, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ChipStrip } from '../../components/ChipStrip'
import { Group } from '../../components/Group'
import { IconButton } from '../../components/IconButton'
import { Chip, Pills } from '../../components/Pill'
import { Row } from '../../components/Row'
import { TextField } from '../../components/TextField'
import { useQuery } from '../../hooks/useQuery'
import { space } from '../../styles/tokens'
import type { Members } from './useProjectForm'

export function TagsField(set: Members): ReactNode {
  const { members, typed, onAdd, onRemove } = set
  const suggested = useQuery(
    (vault) => vault.projects.suggestTags(typed, members),
    [typed, members],
    {
      entities: ['project'],
    },
  )
  return (
    <View style={styles.field}>
      <AddField set={set} label="Tags" addLabel="Add tag" placeholder="Add a tag" />
      {members.length > 0 && (
        <Pills>
          {members.map((tag) => (
            <Chip
              key={tag}
              filled
              icon={X}
              label={tag}
              aria-label={`Remove ${tag}`}
              onPress={() => onRemove(tag)}
            />
          ))}
        </Pills>
      )}
      {suggested.length > 0 && (
        <ChipStrip>
          {suggested.map((tag) => (
            <Chip
              key={tag}
              icon={Plus}
              label={tag}
              aria-label={`Add ${tag}`}
              onPress={() => onAdd(tag)}
            />
          ))}
        </ChipStrip>
      )}
    </View>
  )
}

export function RepositoriesField(set: Members): ReactNode {
  const { members, onRemove } = set
  return (
    <View style={styles.field}>
      <AddField
        set={set}
        label="GitHub repositories"
        addLabel="Add repository"
        placeholder="owner/name, or its address"
        inputMode="url"
      />
      <Group>
        {members.map((repo) => (
          <Row
            key={repo}
            icon={GitBranch}
            label={repo}
            actions={
              <IconButton
                icon={X}
                label={`Remove ${repo}`}
                tone="secondary"
                onPress={() => onRemove(repo)}
              />
            }
          />
        ))}
      </Group>
    </View>
  )
}

type AddFieldProps = ComponentProps<typeof TextField> & { set: Members; addLabel: string }

function AddField({ set, addLabel, ...field }: AddFieldProps): ReactNode {
  const add = (): void => set.onAdd(set.typed)
  const blank = set.typed.trim() === ''
  return (
    <TextField
      {...field}
      value={set.typed}
      error={set.error}
      onChangeText={set.onType}
      onSubmitEditing={add}
      submitBehavior={blank ? 'blurAndSubmit' : 'submit'}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      actions={!blank && <IconButton icon={Plus} label={addLabel} tone="accent" onPress={add} />}
    />
  )
}

const styles = StyleSheet.create({ field: { gap: space.sm } })
