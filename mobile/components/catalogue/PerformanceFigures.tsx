import type { PerformanceRecord } from '@teledial/domain'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { translateText } from '../../lang/i18n'
import { listPerformanceFacts } from '../../utils/modelFormat'
import AppText from '../common/AppText'
import Caption from '../common/Caption'
import Card from '../common/Card'
import Row from '../common/Row'

interface PerformanceFiguresProps {
  record: PerformanceRecord
}

/** The figures that a performance record has, with their market and source. */
const PerformanceFigures = ({ record }: PerformanceFiguresProps): ReactElement => (
  <Card>
    <Row canWrap gap="md">
      {listPerformanceFacts(record)
        .filter(([, value]) => value)
        .map(([labelKey, value]) => (
          <View key={labelKey} accessible style={styles.figure}>
            <Caption>{translateText(labelKey)}</Caption>
            <AppText variant="title">{value}</AppText>
          </View>
        ))}
    </Row>
    <Caption>{translateText('performance.source', { market: record.market, source: record.source })}</Caption>
  </Card>
)

const styles = StyleSheet.create({
  figure: { minWidth: '46%' },
})

export default PerformanceFigures
