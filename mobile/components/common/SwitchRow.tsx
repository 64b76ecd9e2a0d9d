import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'
import { SPACING } from '../../config/theme.config'
import AppText from './AppText'
import Caption from './Caption'
import Column from './Column'
import Touchable from './Touchable'

interface SwitchRowProps {
  label: string
  hint?: string
  isOn: boolean
  isDisabled?: boolean
  onChange: (isOn: boolean) => void
}

/** A labelled switch whose whole row is the touch target. */
const SwitchRow = ({ label, hint, isOn, isDisabled, onChange }: SwitchRowProps): ReactElement => (
  <Touchable
    role="switch"
    aria-label={label}
    accessibilityHint={hint}
    aria-checked={isOn}
    disabled={isDisabled}
    onPress={() => onChange(!isOn)}
    style={styles.row}
  >
    <Column isFlexible>
      <AppText>{label}</AppText>
      {Boolean(hint) && <Caption>{hint}</Caption>}
    </Column>
    <View aria-hidden style={styles.indicator}>
      <Switch value={isOn} />
    </View>
  </Touchable>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  indicator: { pointerEvents: 'none' },
})

export default SwitchRow
