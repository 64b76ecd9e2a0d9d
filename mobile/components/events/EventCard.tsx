import { useNavigation } from '@react-navigation/native'
import { type ClubEvent, convertToUkTime } from '@teledial/domain'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import { BORDER_RADIUS, SPACING } from '../../config/theme.config'
import { createStylesHook } from '../../hooks/useTheme'
import { formatEventDates } from '../../utils/eventFormat'
import AppText from '../common/AppText'
import Caption from '../common/Caption'
import Card from '../common/Card'
import Column from '../common/Column'
import Icon from '../common/Icon'
import Row from '../common/Row'

interface EventCardProps {
  event: ClubEvent
}

/** An event in the list. */
const EventCard = ({ event }: EventCardProps): ReactElement => {
  const styles = useStyles()
  const navigation = useNavigation()
  const start = convertToUkTime(event.startsAt)
  const dates = formatEventDates(event)

  return (
    <Card
      accessibilityLabel={`${event.title}, ${dates}, ${event.town}`}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <Row gap="lg">
        <View style={styles.dateBadge}>
          <AppText variant="title" color="primary">
            {start.format('D')}
          </AppText>
          <AppText variant="label" color="primary">
            {start.format('MMM')}
          </AppText>
        </View>
        <Column isFlexible>
          <AppText variant="strong">{event.title}</AppText>
          <Caption>{dates}</Caption>
          <Row gap="xs">
            <Icon name="map-marker-outline" color="textSecondary" size={16} />
            <Caption>{event.town}</Caption>
          </Row>
        </Column>
      </Row>
    </Card>
  )
}

const useStyles = createStylesHook((colors) => ({
  dateBadge: {
    minWidth: 60,
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: BORDER_RADIUS,
    backgroundColor: colors.primaryContainer,
  },
}))

export default memo(EventCard)
