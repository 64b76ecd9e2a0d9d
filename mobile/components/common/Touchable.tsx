import type { ReactElement } from 'react'
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { MIN_TARGET_SIZE } from '../../config/theme.config'

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>
}

/** A control with the button role by default, a minimum target size, and pressed and disabled states. */
const Touchable = ({ style, ...props }: TouchableProps): ReactElement => (
  <Pressable
    role="button"
    {...props}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed, props.disabled && styles.disabled]}
  />
)

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
})

export default Touchable
