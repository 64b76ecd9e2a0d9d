import { useNavigation } from '@react-navigation/native'
import { formatPence, formatUkDate, type ServiceRecord } from '@teledial/domain'
import { memo, type ReactElement } from 'react'
import { createStylesHook } from '../../hooks/useTheme'
import { translateText } from '../../lang/i18n'
import { formatMiles } from '../../utils/carFormat'
import { formatWorkTypes } from '../../utils/serviceRecordFormat'
import { joinDetails } from '../../utils/textFormat'
import ActionButton from '../common/ActionButton'
import AppText from '../common/AppText'
import Caption from '../common/Caption'
import Card from '../common/Card'
import Column from '../common/Column'
import RemoteImage from '../common/RemoteImage'
import Row from '../common/Row'
import Touchable from '../common/Touchable'

interface ServiceRecordCardProps {
  record: ServiceRecord
}

/** A whole service record, so that it is readable offline without its editor. */
const ServiceRecordCard = ({ record }: ServiceRecordCardProps): ReactElement => {
  const { id, carId, mileage, garageName, costPence, notes, receipts } = record
  const styles = useStyles()
  const navigation = useNavigation()
  const date = formatUkDate(record.serviceDate)
  const details = joinDetails(
    mileage !== null && formatMiles(mileage),
    garageName,
    costPence !== null && formatPence(costPence),
  )

  return (
    <Card>
      <Row>
        <Column isFlexible>
          <AppText variant="label" color="primary">
            {date}
          </AppText>
          <AppText variant="strong">{formatWorkTypes(record.workTypes)}</AppText>
          {details !== '' && <Caption>{details}</Caption>}
        </Column>
        <ActionButton
          variant="text"
          label={translateText('common.edit')}
          accessibilityLabel={translateText('history.editRecordOf', { date })}
          requiresNetwork
          onPress={() => navigation.navigate('ServiceRecordEditor', { carId, recordId: id })}
        />
      </Row>
      {notes !== '' && <AppText>{notes}</AppText>}
      {receipts.length > 0 && (
        <Row canWrap>
          {receipts.map((receipt, index) => (
            <Touchable
              key={receipt.storageKey}
              aria-label={translateText('history.viewReceipt', { number: index + 1 })}
              onPress={() => navigation.navigate('PhotoViewer', { photos: receipts, initialIndex: index })}
            >
              <RemoteImage uri={receipt.thumbnailUrl} style={styles.receipt} />
            </Touchable>
          ))}
        </Row>
      )}
    </Card>
  )
}

const useStyles = createStylesHook((colors) => ({
  receipt: { width: 56, height: 56, borderRadius: 6, backgroundColor: colors.surfaceMuted },
}))

export default memo(ServiceRecordCard)
