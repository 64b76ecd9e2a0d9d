import type { ListingStatus } from '@teledial/domain'
import type { ReactElement } from 'react'
import { translateText } from '../../lang/i18n'
import Pill, { type PillTone } from '../common/Pill'

const STATUS_TONES: Record<ListingStatus, PillTone> = {
  draft: 'primary',
  active: 'alert',
  sold: 'success',
  withdrawn: 'neutral',
  hidden: 'warning',
}

interface ListingStatusPillProps {
  status: ListingStatus
}

/** A listing's status. */
const ListingStatusPill = ({ status }: ListingStatusPillProps): ReactElement => (
  <Pill tone={STATUS_TONES[status]} label={translateText(`listingStatus.${status}`)} />
)

export default ListingStatusPill
