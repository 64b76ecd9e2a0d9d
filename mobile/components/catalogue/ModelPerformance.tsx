import { formatYearRange, type PerformanceRecord } from '@teledial/domain'
import type { ReactElement } from 'react'
import { translateText } from '../../lang/i18n'
import { joinDetails } from '../../utils/textFormat'
import AppText from '../common/AppText'
import Column from '../common/Column'
import Section from '../common/Section'
import PerformanceFigures from './PerformanceFigures'

interface ModelPerformanceProps {
  records: PerformanceRecord[]
}

/** A model's factory figures for each gearbox and range of years. */
const ModelPerformance = ({ records }: ModelPerformanceProps): ReactElement => (
  <Section title={translateText('performance.title')}>
    {records.map((record) => (
      <Column key={record.id} gap="sm">
        <AppText variant="strong" color="primary">
          {joinDetails(record.transmission && translateText(`gearbox.${record.transmission}`), formatYearRange(record))}
        </AppText>
        <PerformanceFigures record={record} />
      </Column>
    ))}
  </Section>
)

export default ModelPerformance
