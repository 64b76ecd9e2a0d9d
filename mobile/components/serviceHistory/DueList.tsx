import { type DueItem, type DueStatus, formatUkDate } from '@teledial/domain'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../config/theme.config'
import { translateText } from '../../lang/i18n'
import { formatMiles } from '../../utils/carFormat'
import AppText from '../common/AppText'
import Caption from '../common/Caption'
import Pill, { type PillTone } from '../common/Pill'
import Row from '../common/Row'
import RowGroup from '../common/RowGroup'
import Section from '../common/Section'

const STATUS_TONES: Record<DueStatus, PillTone> = {
  noRecord: 'neutral',
  ok: 'success',
  dueSoon: 'warning',
  overdue: 'alert',
}

const appendMileage = (time: string, miles: number | null): string =>
  miles === null ? time : translateText('due.timeOrMileage', { time, mileage: formatMiles(miles) })

const describeDueItem = ({ dueDate, dueMileage, intervalYears, intervalMiles }: DueItem): string => {
  if (dueDate === null) {
    return appendMileage(translateText('due.interval', { count: intervalYears }), intervalMiles)
  }
  const dueTime = translateText('due.dueOn', { date: formatUkDate(dueDate) })
  const isMileageUnknown = intervalMiles !== null && dueMileage === null
  return isMileageUnknown ? translateText('due.mileageUnknown', { time: dueTime }) : appendMileage(dueTime, dueMileage)
}

interface DueListProps {
  items: DueItem[]
}

/** The "What's due" section of a service history. */
const DueList = ({ items }: DueListProps): ReactElement => (
  <Section title={translateText('due.title')}>
    <RowGroup>
      {items.map((item) => (
        <View key={item.workType} accessible role="summary" style={styles.item}>
          <Row canWrap isJustified gap="xs">
            <AppText variant="strong">{translateText(`workType.${item.workType}`)}</AppText>
            <Pill tone={STATUS_TONES[item.status]} label={translateText(`dueStatus.${item.status}`)} />
          </Row>
          <Caption>{describeDueItem(item)}</Caption>
        </View>
      ))}
    </RowGroup>
    <Caption>{translateText('due.footnote')}</Caption>
  </Section>
)

const styles = StyleSheet.create({
  item: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
})

export default DueList
