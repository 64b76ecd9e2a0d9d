import { useNavigation } from '@react-navigation/native'
import { type ChassisDecoding, formatYearRange } from '@teledial/domain'
import type { ReactElement } from 'react'
import { useModels } from '../../hooks/useModels'
import { translateText } from '../../lang/i18n'
import BulletList from '../common/BulletList'
import FactTable from '../common/FactTable'
import ListRow from '../common/ListRow'
import Notice from '../common/Notice'
import RowGroup from '../common/RowGroup'
import Section from '../common/Section'

interface ChassisResultProps {
  decoding: Extract<ChassisDecoding, { status: 'decoded' }>
}

/** What a chassis number says about a car, and what it cannot. */
const ChassisResult = ({ decoding }: ChassisResultProps): ReactElement => {
  const navigation = useNavigation()
  const possibleModels = useModels()?.filter(({ slug }) => decoding.possibleModelSlugs.includes(slug))

  return (
    <>
      <FactTable
        facts={[
          ['decoder.readAs', decoding.chassisNo],
          ['car.year', String(decoding.modelYear)],
          ['specification.market', decoding.market],
          ['decoder.serialNumber', decoding.serialNumber],
        ]}
      />
      {decoding.notes.map((note) => (
        <Notice key={note} message={note} />
      ))}
      <Section title={translateText('decoder.possibleModels')}>
        {possibleModels ? (
          <RowGroup>
            {possibleModels.map((model) => (
              <ListRow
                key={model.id}
                title={model.name}
                subtitle={formatYearRange(model)}
                onPress={() => navigation.navigate('ModelDetail', { modelId: model.id })}
              />
            ))}
          </RowGroup>
        ) : (
          <Notice message={translateText('decoder.catalogueMissing')} />
        )}
      </Section>
      <Section title={translateText('decoder.limitations')}>
        <BulletList sentences={decoding.limitations} />
      </Section>
    </>
  )
}

export default ChassisResult
