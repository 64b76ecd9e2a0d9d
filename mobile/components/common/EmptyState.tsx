import type { ReactElement } from 'react'
import { View } from 'react-native'
import { SPACING } from '../../config/theme.config'
import { createStylesHook } from '../../hooks/useTheme'
import ActionButton, { type ActionButtonProps } from './ActionButton'
import AppText from './AppText'
import Icon, { type IconName } from './Icon'

interface EmptyStateProps {
  icon: IconName
  title: string
  message: string
  action?: ActionButtonProps
}

/** Says why there is nothing to show, and what to do next. */
const EmptyState = ({ icon, title, message, action }: EmptyStateProps): ReactElement => {
  const styles = useStyles()
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Icon name={icon} size={32} />
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {action && (
        <View style={styles.action}>
          <ActionButton variant="outlined" {...action} />
        </View>
      )}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md, padding: SPACING.lg },
  action: { minWidth: 160 },
  badge: { padding: SPACING.lg, borderRadius: 32, backgroundColor: colors.primaryContainer },
}))

export default EmptyState
