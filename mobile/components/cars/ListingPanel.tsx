import {
  buildContactUrl,
  type ContactMethod,
  formatContact,
  formatPounds,
  formatUkDate,
  type Listing,
} from '@teledial/domain'
import type { ReactElement } from 'react'
import { translateText } from '../../lang/i18n'
import { openLink } from '../../utils/links'
import ActionButton from '../common/ActionButton'
import AppText from '../common/AppText'
import Caption from '../common/Caption'
import Card from '../common/Card'
import Icon, { type IconName } from '../common/Icon'
import Row from '../common/Row'
import ListingStatusPill from '../garage/ListingStatusPill'

const CONTACT_ICONS: Record<ContactMethod, IconName> = {
  email: 'email-outline',
  phone: 'phone-outline',
  message: 'message-text-outline',
}

interface ListingPanelProps {
  listing: Listing
}

/** An active listing's price, area, description and contact. */
const ListingPanel = ({ listing }: ListingPanelProps): ReactElement => (
  <Card>
    <Row canWrap isJustified>
      <AppText variant="title">{formatPounds(listing.priceGbp)}</AppText>
      <ListingStatusPill status={listing.status} />
    </Row>
    <Row gap="xs">
      <Icon name="map-marker-outline" />
      <AppText>{listing.locationArea}</AppText>
    </Row>
    <ActionButton
      icon={CONTACT_ICONS[listing.contactMethod]}
      label={translateText(`contactAction.${listing.contactMethod}`)}
      onPress={() => openLink(buildContactUrl(listing))}
    />
    <AppText selectable color="textSecondary" isCentered>
      {formatContact(listing)}
    </AppText>
    {listing.publishedAt !== null && (
      <Caption>{translateText('car.listedOn', { date: formatUkDate(listing.publishedAt) })}</Caption>
    )}
  </Card>
)

export default ListingPanel
