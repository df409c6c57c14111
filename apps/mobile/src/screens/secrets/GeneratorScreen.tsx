import {
  CHARSET_LABELS,
  lengthError,
  LENGTHS,
  type Recipe,
} from '@mortise/core/generator/generator'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { EditorFrame } from '../../components/EditorFrame'
import { Group, SectionTitle } from '../../components/Group'
import { IconButton } from '../../components/IconButton'
import { Chip, Pills } from '../../components/Pill'
import { Row } from '../../components/Row'
import { ActionRow } from '../../components/rows'
import { SecretText } from '../../components/SecretText'
import { Segmented } from '../../components/Segmented'
import { TextField } from '../../components/TextField'
import { useVault } from '../../hooks/useVault'
import { optionsOf } from '../../lib/options'
import type { ScreenProps } from '../../stacks/routeTypes'
import { space } from '../../styles/tokens'
import { handBack } from './useGenerator'

const CHARSETS = optionsOf(CHARSET_LABELS)
const LAST_RECIPE = 'recipe'
const LARGE_UP_TO = 64
const USUAL_LENGTHS = [16, 24, 32, 64, 128]

const errorOf = ({ charset, length }: Recipe): string | undefined =>
  charset === 'uuid' ? undefined : lengthError(length)

export function GeneratorScreen({ route, navigation }: ScreenProps<'Generator'>): ReactNode {
  const vault = useVault()
  const [recipe, setRecipe] = useState<Recipe>(
    () =>
      vault.drafts.get<Recipe>(LAST_RECIPE) ?? { charset: 'alphanumeric', length: LENGTHS.initial },
  )
  const [made, setMade] = useState(() => vault.generator.generate(recipe))
  const { charset, length } = recipe
  const error = errorOf(recipe)

  function generate(changes?: Partial<Recipe>): void {
    const next = { ...recipe, ...changes }
    setRecipe(next)
    if (errorOf(next)) return
    setMade(vault.generator.generate(next))
    vault.drafts.put(LAST_RECIPE, next)
  }

  function accept(): void {
    if (!navigation.isFocused()) return
    handBack(vault, route.params.editorKey, made.value)
    navigation.goBack()
  }

  return (
    <EditorFrame
      title="Generator"
      saveLabel="Use"
      onSave={accept}
      saveDisabled={error !== undefined}
    >
      <Group>
        <View style={styles.value}>
          <SecretText value={made.value} large={made.value.length <= LARGE_UP_TO} />
        </View>
        <Row label="Entropy" value={made.entropy} />
        <ActionRow
          icon={RefreshCw}
          label="Regenerate"
          disabled={error !== undefined}
          onPress={generate}
        />
      </Group>
      <View>
        <SectionTitle title="Characters" />
        <Segmented
          label="Characters"
          options={CHARSETS}
          value={charset}
          onChange={(next) => generate({ charset: next })}
        />
      </View>
      {charset !== 'uuid' && (
        <View style={styles.length}>
          <TextField
            label="Length"
            inputMode="numeric"
            maxLength={3}
            selectTextOnFocus
            value={length === 0 ? '' : String(length)}
            error={error}
            onChangeText={(typed) => generate({ length: Number(typed.replace(/\D/g, '')) })}
            actions={
              <>
                <IconButton
                  icon={Minus}
                  label="Shorter"
                  disabled={length <= LENGTHS.min}
                  onPress={() => generate({ length: length - 1 })}
                />
                <IconButton
                  icon={Plus}
                  label="Longer"
                  disabled={length >= LENGTHS.max}
                  onPress={() => generate({ length: length + 1 })}
                />
              </>
            }
          />
          <Pills>
            {USUAL_LENGTHS.map((usual) => (
              <Chip
                key={usual}
                label={String(usual)}
                aria-label={`${usual} characters`}
                checked={usual === length}
                onPress={() => generate({ length: usual })}
              />
            ))}
          </Pills>
        </View>
      )}
    </EditorFrame>
  )
}

const styles = StyleSheet.create({
  value: { minHeight: 120, justifyContent: 'center', padding: space.lg },
  length: { gap: space.xs },
})
