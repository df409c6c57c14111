import type { SchemaItem, SqliteFile } from '@mortise/formats/sqlite'
import Database from 'lucide-react-native/icons/database'
import Table from 'lucide-react-native/icons/table'
import { useState, type ReactNode } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { Chip } from '../../components/Pill'
import { EmptyState } from '../../components/states'
import { space } from '../../styles/tokens'
import { FactList } from './FactList'
import { TableRows } from './TableRows'

const KINDS: Record<SchemaItem['kind'], string> = {
  Table: 'Tables',
  'Virtual table': 'Virtual tables',
  View: 'Views',
  Index: 'Indexes',
  Trigger: 'Triggers',
}

type Props = { database: SqliteFile; onShare(): void }

/** Read-only. The schema and each table are a strip of tabs, as a spreadsheet's sheets are. */
export function DatabaseViewer({ database, onShare }: Props): ReactNode {
  const tables = database.schema.filter(({ kind }) => kind === 'Table').map(({ name }) => name)
  const [table, setTable] = useState(tables[0] ?? null)
  return (
    <>
      <FlatList
        aria-label="Tables"
        role="group"
        horizontal
        data={[null, ...tables]}
        extraData={table}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) => (
          <Chip
            icon={item === null ? Database : Table}
            label={item ?? 'Schema'}
            checked={item === table}
            onPress={() => setTable(item)}
          />
        )}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.chips}
      />
      {table === null ? (
        <Schema items={database.schema} />
      ) : (
        <TableRows key={table} database={database} table={table} onShare={onShare} />
      )}
    </>
  )
}

function Schema({ items }: { items: SchemaItem[] }): ReactNode {
  const sections = Object.entries(KINDS).map(([kind, title]) => ({
    title,
    rows: items
      .filter((item) => item.kind === kind)
      .map(({ name, sql }) => ({ label: name, value: sql, mono: true })),
  }))
  return (
    <FactList
      sections={sections}
      empty={<EmptyState icon={Database} title="Empty database" message="It has no tables." />}
    />
  )
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: space.lg },
})
