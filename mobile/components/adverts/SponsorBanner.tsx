import { useQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import * as AdvertService from '../../services/AdvertService'
import { openLink } from '../../utils/links'
import Touchable from '../common/Touchable'
import AdvertFrame from './AdvertFrame'

/** The production `AdBanner`: one of the club's current sponsors, chosen at random for each screen. */
const SponsorBanner = (): ReactElement | null => {
  const { data: adverts = [] } = useQuery(AdvertService.advertsQuery)
  const [randomFraction] = useState(Math.random)
  const advert = adverts[Math.floor(randomFraction * adverts.length)]
  if (!advert) {
    return null
  }

  return (
    <Touchable role="link" onPress={() => openLink(advert.linkUrl)}>
      <AdvertFrame sponsorName={advert.sponsorName} headline={advert.headline} />
    </Touchable>
  )
}

export default SponsorBanner
