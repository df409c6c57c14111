import type { ComparedCell, ComparedRow } from '@mortise/core/environments/compare'
import { useNavigation } from '@react-navigation/native'
import CopyPlus from 'lucide-react-native/icons/copy-plus'
import Pencil from 'lucide-react-native/icons/pencil'
import type { SheetAction } from '../../components/overlays/sheetBodies'
import { useSheets } from '../../hooks/useSheets'
import { useWrite } from '../../hooks/useWrite'

export type Gaps = {
  /** One for each value that the gap could take. */
  fills(row: ComparedRow, gap: ComparedCell): SheetAction[]
  /** Opens the cell's secret or, for a gap, every way to fill it. */
  open(row: ComparedRow, cell: ComparedCell): void
}

export function useGaps(projectId: string): Gaps {
  const navigation = useNavigation()
  const sheets = useSheets()
  const { write } = useWrite()

  const fills: Gaps['fills'] = ({ sources }, gap) =>
    sources.map(({ environment, secretId }) => ({
      label: `Fill from ${environment}`,
      icon: CopyPlus,
      onPress: () => write((vault) => vault.environments.fill(secretId, gap.environment)),
    }))

  return {
    fills,
    open(row, cell) {
      const { secretId } = cell
      if (cell.state === 'unsettled')
        return navigation.navigate('Settle', { projectId, entity: 'secret', id: secretId! })
      if (secretId !== null) return navigation.navigate('SecretEditor', { projectId, secretId })
      const gap = {
        likeId: row.cells.find((other) => other.secretId !== null)!.secretId!,
        position: row.cells.indexOf(cell),
      }
      sheets.actions({
        title: `${row.name} in ${cell.environment}`,
        actions: [
          {
            label: 'Enter a value of its own',
            icon: Pencil,
            onPress: () => navigation.navigate('SecretEditor', { projectId, gap }),
          },
          ...fills(row, cell),
        ],
      })
    },
  }
}
