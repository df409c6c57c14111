import { isValidElement, type ReactElement, type ReactNode } from 'react'
import { CardList } from '../../components/CardList'
import { FactRow, type Fact } from './FactRow'

/** A fact that the file doesn't state has no value, and is left out. So is a section with no rows. */
export type Section = {
  title: string
  rows: readonly ((Omit<Fact, 'value'> & { value: string | null }) | ReactElement | false)[]
}

type Props = {
  sections: readonly Section[]
  header?: ReactNode
  footer?: ReactNode
  empty?: ReactNode
}

export function FactList({ sections, ...list }: Props): ReactNode {
  const items = sections.flatMap(({ title, rows }, section) =>
    rows.flatMap((row, index) =>
      row && (isValidElement(row) || row.value) ? { key: `${section} ${index}`, title, row } : [],
    ),
  )
  return (
    <CardList
      {...list}
      items={items}
      keyOf={({ key }) => key}
      sectionOf={({ title }) => title}
      renderRow={({ row }) => (isValidElement(row) ? row : <FactRow {...(row as Fact)} />)}
    />
  )
}
