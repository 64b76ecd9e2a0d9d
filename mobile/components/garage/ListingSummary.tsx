import { useNavigation } from '@react-navigation/native'
import { formatUkDate, type Listing, type OwnCar } from '@teledial/domain'
import type { ReactElement } from 'react'
import { translateText } from '../../lang/i18n'
import Caption from '../common/Caption'
import Card from '../common/Card'
import Notice from '../common/Notice'
import CarSummary from './CarSummary'
import ListingActions from './ListingActions'
import ListingStatusPill from './ListingStatusPill'

interface ListingSummaryProps {
  car: OwnCar
  openListing: Listing | null
  onClosed: () => void
}

/** The head of the listing editor: the car, what it lacks for publishing, and its open listing's state. */
const ListingSummary = ({ car, openListing, onClosed }: ListingSummaryProps): ReactElement => {
  const navigation = useNavigation()
  const hasPhoto = car.photos.length > 0

  return (
    <Card>
      <CarSummary car={car}>{openListing && <ListingStatusPill status={openListing.status} />}</CarSummary>
      {(!hasPhoto || !car.isPublic) && (
        <Notice
          message={translateText(hasPhoto ? 'listing.carIsPrivate' : 'listing.carHasNoPhoto')}
          action={{
            label: translateText('carEditor.editTitle'),
            requiresNetwork: true,
            onPress: () => navigation.navigate('CarEditor', { carId: car.id }),
          }}
        />
      )}
      {openListing?.endsAt && (
        <Caption>{translateText('listing.activeUntil', { date: formatUkDate(openListing.endsAt) })}</Caption>
      )}
      {openListing && <ListingActions listing={openListing} onClosed={onClosed} />}
    </Card>
  )
}

export default ListingSummary
