import AdvertFrame from '@teledial/mobile/components/adverts/AdvertFrame'
import type { ReactElement } from 'react'

/** The fixed placeholder that stands in for the club's sponsors. */
const FakeAdBanner = (): ReactElement => (
  <AdvertFrame sponsorName="Sample sponsor" headline="A sponsor’s message goes here" />
)

export default FakeAdBanner
