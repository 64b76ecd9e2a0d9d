import { type Listing, LISTING_LIFETIME_DAYS } from '@teledial/domain'
import type { ReactElement } from 'react'
import { useConfirmedAction } from '../../hooks/useConfirmedAction'
import { useSingleMutation } from '../../hooks/useSingleMutation'
import { translateText } from '../../lang/i18n'
import * as ListingService from '../../services/ListingService'
import { showToast } from '../../utils/toasts'
import ActionButton from '../common/ActionButton'
import Row from '../common/Row'

interface ListingActionsProps {
  listing: Listing
  onClosed: () => void
}

/** Mark sold, Renew and Withdraw for an open listing. */
const ListingActions = ({ listing: { id, status }, onClosed }: ListingActionsProps): ReactElement => {
  const markSoldAction = useConfirmedAction('markSold', () =>
    ListingService.applyListingAction(id, 'mark-sold').then(onClosed),
  )
  const withdrawAction = useConfirmedAction('withdrawListing', () =>
    ListingService.applyListingAction(id, 'withdraw').then(onClosed),
  )
  const renewal = useSingleMutation({
    mutationFn: () => ListingService.applyListingAction(id, 'renew'),
    onSuccess: () => showToast(translateText('listing.renewed', { days: LISTING_LIFETIME_DAYS })),
  })

  const withdrawButton = { label: translateText('listing.withdraw'), ...withdrawAction }
  const activeButtons = [
    { label: translateText('listing.markSold'), ...markSoldAction },
    { label: translateText('listing.renew'), isBusy: renewal.isPending, onPress: renewal.runMutation },
    withdrawButton,
  ]

  return (
    <Row canWrap>
      {(status === 'active' ? activeButtons : [withdrawButton]).map((button) => (
        <ActionButton key={button.label} variant="outlined" requiresNetwork canGrow {...button} />
      ))}
    </Row>
  )
}

export default ListingActions
