import { CHECK_RESULTS, type CheckResult, formatCarTitle } from '@teledial/domain'
import type { ReactElement } from 'react'
import { translateText } from '../../lang/i18n'
import type { Viewing } from '../../stores/viewingStore'
import { formatViewingDetails, listChecksWithResult } from '../../utils/viewingFormat'
import AppText from '../common/AppText'
import Caption from '../common/Caption'
import Card from '../common/Card'
import Column from '../common/Column'
import Pill, { type PillTone } from '../common/Pill'
import Row from '../common/Row'

const RESULT_TONES: Record<CheckResult, PillTone> = { pass: 'success', concern: 'warning', notChecked: 'neutral' }

interface ViewingCardProps {
  viewing: Viewing
  onPress?: () => void
}

/** A viewing's car and its totals. */
const ViewingCard = ({ viewing, onPress }: ViewingCardProps): ReactElement => (
  <Card onPress={onPress}>
    <Column>
      <AppText variant="heading">{formatCarTitle(viewing)}</AppText>
      <Caption>{formatViewingDetails(viewing)}</Caption>
    </Column>
    <Row canWrap gap="xs">
      {CHECK_RESULTS.map((result) => {
        const count = listChecksWithResult(viewing, result).length
        const label = translateText(`resultCount.${result}`, { count })
        return count > 0 && <Pill key={result} tone={RESULT_TONES[result]} label={label} />
      })}
    </Row>
  </Card>
)

export default ViewingCard
