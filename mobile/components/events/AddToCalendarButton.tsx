import type { ClubEvent } from '@teledial/domain'
import type { ReactElement } from 'react'
import { useGateways } from '../../context/GatewayContext'
import { useSingleMutation } from '../../hooks/useSingleMutation'
import { translateText } from '../../lang/i18n'
import { saveCalendarEventId, useCalendarStore } from '../../stores/calendarStore'
import { showErrorToast, showToast } from '../../utils/toasts'
import ActionButton from '../common/ActionButton'

interface AddToCalendarButtonProps {
  event: ClubEvent
}

/** Writes an event to the device calendar, once. */
const AddToCalendarButton = ({ event }: AddToCalendarButtonProps): ReactElement => {
  const { calendar } = useGateways()
  const isAdded = useCalendarStore((state) => event.id in state.calendarEventIds)

  const { isPending, runMutation } = useSingleMutation({
    mutationFn: () => calendar.addEvent(event),
    onSuccess: (result) => {
      if (result.status === 'added') {
        saveCalendarEventId(event.id, result.calendarEventId)
        showToast(translateText('calendar.added'))
      } else {
        showErrorToast(translateText(`calendar.${result.status}`))
      }
    },
  })

  return (
    <ActionButton
      icon={isAdded ? 'calendar-check' : 'calendar-plus'}
      label={translateText(isAdded ? 'calendar.alreadyAdded' : 'calendar.add')}
      isBusy={isPending}
      isDisabled={isAdded}
      onPress={runMutation}
    />
  )
}

export default AddToCalendarButton
