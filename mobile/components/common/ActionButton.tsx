import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { BORDER_RADIUS, type ColorName, CONTROL_HEIGHT, SPACING } from '../../config/theme.config'
import { useTheme } from '../../hooks/useTheme'
import { useIsOffline } from '../../stores/connectionStore'
import AppText from './AppText'
import Icon, { type IconName } from './Icon'
import Touchable from './Touchable'

type ButtonVariant = 'filled' | 'outlined' | 'destructive' | 'text'

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; border?: ColorName; fill?: ColorName }> = {
  filled: { content: 'onPrimary', border: 'primary', fill: 'primary' },
  outlined: { content: 'primary', border: 'primary', fill: 'surface' },
  destructive: { content: 'error', border: 'error', fill: 'surface' },
  text: { content: 'primary' },
}

export interface ActionButtonProps {
  label: string
  /** Replaces `label` for screen readers where several buttons share it. */
  accessibilityLabel?: string
  icon?: IconName
  variant?: ButtonVariant
  isBusy?: boolean
  isDisabled?: boolean
  /** Disables the button while the app is offline. */
  requiresNetwork?: boolean
  /** Takes a share of the spare width of the enclosing row. */
  canGrow?: boolean
  onPress: () => void
}

/** The app's button. */
const ActionButton = ({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'filled',
  isBusy = false,
  isDisabled = false,
  requiresNetwork = false,
  canGrow = false,
  onPress,
}: ActionButtonProps): ReactElement => {
  const { colors } = useTheme()
  const isOffline = useIsOffline()
  const { content, border, fill } = VARIANT_COLORS[variant]

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy || (requiresNetwork && isOffline)}
      onPress={() => onPress()}
      style={[
        styles.button,
        canGrow && styles.growing,
        border && fill && [styles.boxed, { borderColor: colors[border], backgroundColor: colors[fill] }],
      ]}
    >
      {isBusy ? <ActivityIndicator color={colors[content]} /> : icon && <Icon name={icon} color={content} size={20} />}
      <AppText variant="strong" color={content} isCentered>
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.sm,
  },
  growing: { flexGrow: 1 },
  boxed: { minHeight: CONTROL_HEIGHT, paddingHorizontal: SPACING.md, borderWidth: 1, borderRadius: BORDER_RADIUS },
})

export default ActionButton
