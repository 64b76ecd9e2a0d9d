import { useNavigation } from '@react-navigation/native'
import { BUYERS_GUIDE_ARTICLE_ID, type CarDetail } from '@teledial/domain'
import type { ReactElement } from 'react'
import { translateText } from '../../lang/i18n'
import ListRow from '../common/ListRow'
import RowGroup from '../common/RowGroup'
import Section from '../common/Section'

interface BuyerToolsProps {
  car: CarDetail
}

/** Links from a car for sale to the viewing checklist and the buyer's guide. */
const BuyerTools = ({ car: { modelId, year, transmission, listing } }: BuyerToolsProps): ReactElement => {
  const navigation = useNavigation()
  return (
    <Section title={translateText('car.beforeYouBuy')}>
      <RowGroup>
        <ListRow
          icon="clipboard-check-outline"
          title={translateText('viewings.start')}
          onPress={() =>
            navigation.navigate('ViewingEditor', { modelId, year, transmission, label: listing?.locationArea })
          }
        />
        <ListRow
          icon="book-open-outline"
          title={translateText('car.readBuyersGuide')}
          onPress={() => navigation.navigate('ArticleReader', { articleId: BUYERS_GUIDE_ARTICLE_ID })}
        />
      </RowGroup>
    </Section>
  )
}

export default BuyerTools
