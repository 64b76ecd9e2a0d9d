import type { ReactElement, ReactNode } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'
import { BORDER_RADIUS, SPACING } from '../../config/theme.config'
import { createStylesHook } from '../../hooks/useTheme'
import Touchable from './Touchable'

interface CardProps {
  isPadded?: boolean
  /** Makes the whole card a button. */
  onPress?: () => void
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** A surface with a thin border. */
const Card = ({ isPadded = true, onPress, accessibilityLabel, style, children }: CardProps): ReactElement => {
  const styles = useStyles()
  const cardStyle = [styles.card, isPadded && styles.padded, style]

  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  )
}

const useStyles = createStylesHook((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: BORDER_RADIUS,
    backgroundColor: colors.surface,
  },
  padded: { gap: SPACING.md, padding: SPACING.lg },
}))

export default Card
