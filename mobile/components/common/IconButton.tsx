import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { ColorName } from '../../config/theme.config'
import Icon, { type IconName } from './Icon'
import Touchable from './Touchable'

interface IconButtonProps {
  icon: IconName
  label: string
  color?: ColorName
  onPress: () => void
}

/** A button that shows only an icon; `label` is for screen readers. */
const IconButton = ({ icon, label, color, onPress }: IconButtonProps): ReactElement => (
  <Touchable aria-label={label} onPress={onPress} style={styles.button}>
    <Icon name={icon} color={color} />
  </Touchable>
)

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
})

export default IconButton
