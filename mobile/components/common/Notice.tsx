import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { BORDER_RADIUS, SPACING } from '../../config/theme.config'
import { useTheme } from '../../hooks/useTheme'
import ActionButton, { type ActionButtonProps } from './ActionButton'
import AnnouncedText from './AnnouncedText'
import Icon from './Icon'
import Row from './Row'

interface NoticeProps {
  message: string
  isError?: boolean
  action?: ActionButtonProps
}

/** An inline message, with an optional action that resolves it. */
const Notice = ({ message, isError, action }: NoticeProps): ReactElement => {
  const { colors } = useTheme()
  return (
    <View style={[styles.notice, { backgroundColor: isError ? colors.errorContainer : colors.primaryContainer }]}>
      <Row gap="md">
        {isError ? <Icon name="alert-circle-outline" color="error" /> : <Icon name="information-outline" />}
        <AnnouncedText role={isError ? 'alert' : undefined} variant="caption">
          {message}
        </AnnouncedText>
      </Row>
      {action && <ActionButton variant="outlined" {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, padding: SPACING.md, borderRadius: BORDER_RADIUS },
})

export default Notice
