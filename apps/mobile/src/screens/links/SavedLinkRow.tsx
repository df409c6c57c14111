import Ellipsis from 'lucide-react-native/icons/ellipsis'
import type { ReactNode } from 'react'
import { IconButton } from '../../components/IconButton'
import { Row, type RowProps } from '../../components/Row'
import { useLinkActions } from './useLinkActions'

export function SavedLinkRow({ linkId, ...row }: RowProps & { linkId: string }): ReactNode {
  const { open, openMenu } = useLinkActions(linkId)
  return (
    <Row
      {...row}
      onPress={open}
      onLongPress={openMenu}
      actions={
        <IconButton
          icon={Ellipsis}
          tone="secondary"
          label={`More for ${row.label}`}
          onPress={openMenu}
        />
      }
    />
  )
}
