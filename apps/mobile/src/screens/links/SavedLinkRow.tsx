import type { ReactNode } from 'react'
import { MoreButton } from '../../components/MoreButton'
import { Row, type RowProps } from '../../components/Row'
import { useLinkActions } from './useLinkActions'

export function SavedLinkRow({ linkId, ...row }: RowProps & { linkId: string }): ReactNode {
  const { open, openMenu } = useLinkActions(linkId)
  return (
    <Row
      {...row}
      onPress={open}
      onLongPress={openMenu}
      actions={<MoreButton name={row.label} onPress={openMenu} />}
    />
  )
}
