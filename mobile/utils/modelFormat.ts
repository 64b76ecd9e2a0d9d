import { formatNumber, formatYearRange, type Model, type ModelColour, type PerformanceRecord } from '@teledial/domain'
import type { Fact } from '../components/common/FactTable'
import { translateText } from '../lang/i18n'

const formatQuantity = (value: number | null, unit: string): string | null =>
  value === null ? null : `${formatNumber(value)} ${unit}`

const formatSeconds = (seconds: number | null): string | null => (seconds === null ? null : `${seconds.toFixed(1)} s`)

/** Formats "316 bhp (320 PS) at 6,000 rpm", leaving out the parts that are unknown. */
const formatEngineOutput = (imperial: string | null, metric: string | null, rpm: number | null): string | null =>
  imperial &&
  [imperial, metric && `(${metric})`, rpm && translateText('specification.atRpm', { rpm: formatNumber(rpm) })]
    .filter(Boolean)
    .join(' ')

/** Formats a colour as "Guards Red (80K)"; names repeat with different paint codes. */
export const formatColourLabel = ({ name, paintCode }: ModelColour): string =>
  paintCode ? `${name} (${paintCode})` : name

/** Lists the rows of a model's specification table. */
export const listSpecificationFacts = (model: Model): Fact[] => [
  ['specification.years', formatYearRange(model)],
  ['specification.market', model.market],
  ['specification.body', model.bodyStyle],
  ['specification.engine', model.engine],
  ['specification.engineCodes', model.engineCodes.join(', ')],
  ['specification.displacement', formatQuantity(model.displacementCc, 'cc')],
  ['specification.bore', formatQuantity(model.boreMm, 'mm')],
  ['specification.stroke', formatQuantity(model.strokeMm, 'mm')],
  ['specification.compression', model.compressionRatio === null ? null : `${model.compressionRatio}:1`],
  ['specification.fuelSystem', model.fuelSystem],
  [
    'specification.power',
    formatEngineOutput(formatQuantity(model.powerBhp, 'bhp'), formatQuantity(model.powerPs, 'PS'), model.powerRpm),
  ],
  [
    'specification.torque',
    formatEngineOutput(
      formatQuantity(model.torqueLbft, 'lb ft'),
      formatQuantity(model.torqueNm, 'Nm'),
      model.torqueRpm,
    ),
  ],
  ['car.gearbox', model.transmissionOptions.join('\n')],
  ['specification.weight', formatQuantity(model.kerbWeightKg, 'kg')],
  ['specification.autoWeight', formatQuantity(model.kerbWeightAutoKg, 'kg')],
  ['specification.length', formatQuantity(model.lengthMm, 'mm')],
  ['specification.width', formatQuantity(model.widthMm, 'mm')],
  ['specification.height', formatQuantity(model.heightMm, 'mm')],
  ['specification.wheelbase', formatQuantity(model.wheelbaseMm, 'mm')],
  ['specification.fuelTank', formatQuantity(model.fuelTankLitres, 'litres')],
  ['specification.frontTyres', model.tyresFront],
  ['specification.rearTyres', model.tyresRear],
  ['specification.productionCount', model.productionCount === null ? null : formatNumber(model.productionCount)],
]

/** Lists the rows of the factory performance panel. */
export const listPerformanceFacts = (record: PerformanceRecord): Fact[] => [
  ['performance.zeroTo60', formatSeconds(record.zeroTo60s)],
  ['performance.zeroTo62', formatSeconds(record.zeroTo62s)],
  ['performance.topSpeed', formatQuantity(record.topSpeedMph, 'mph')],
  ['specification.power', formatQuantity(record.powerBhp, 'bhp')],
  ['specification.torque', formatQuantity(record.torqueLbft, 'lb ft')],
]
