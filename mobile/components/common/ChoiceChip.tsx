import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Chip } from 'react-native-paper'
import { MIN_TARGET_SIZE, SPACING } from '../../config/theme.config'
import Icon, { type IconName } from './Icon'

interface ChoiceChipProps {
  label: string
  accessibilityLabel?: string
  icon?: IconName
  isSelected: boolean
  onPress: () => void
}

/** A chip that is filled while selected. */
const ChoiceChip = ({
  label,
  accessibilityLabel = label,
  icon,
  isSelected,
  onPress,
}: ChoiceChipProps): ReactElement => (
  <Chip
    mode={isSelected ? 'flat' : 'outlined'}
    selected={isSelected}
    showSelectedCheck={false}
    icon={icon && (() => <Icon name={icon} size={18} color={isSelected ? 'onPrimary' : 'primary'} />)}
    accessibilityLabel={accessibilityLabel}
    onPress={onPress}
    style={styles.chip}
    textStyle={[styles.text, icon && styles.textAfterIcon]}
  >
    {label}
  </Chip>
)

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', borderWidth: 1, borderRadius: MIN_TARGET_SIZE / 2 },
  text: { flexShrink: 1, marginVertical: SPACING.md },
  textAfterIcon: { marginLeft: 5, marginRight: 14 },
})

export default ChoiceChip
