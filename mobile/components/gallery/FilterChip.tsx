import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../config/theme.config'
import { translateText } from '../../lang/i18n'
import AppDialog from '../common/AppDialog'
import AppText from '../common/AppText'
import ChoiceChip from '../common/ChoiceChip'
import Icon from '../common/Icon'
import Touchable from '../common/Touchable'

interface FilterChipProps<Value> {
  label: string
  options: { value: Value; label: string }[]
  value: Value | undefined
  onChange: (value: Value | undefined) => void
}

/** A chip that shows a filter's value and opens a dialog to choose it. */
const FilterChip = <Value,>({ label, options, value, onChange }: FilterChipProps<Value>): ReactElement => {
  const [isOpen, setIsOpen] = useState(false)
  const selectedLabel = options.find((option) => option.value === value)?.label

  const selectValue = (nextValue: Value | undefined): void => {
    setIsOpen(false)
    onChange(nextValue)
  }

  return (
    <>
      <ChoiceChip
        icon="chevron-down"
        label={selectedLabel ?? label}
        accessibilityLabel={selectedLabel && `${label}: ${selectedLabel}`}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <AppDialog isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <View role="radiogroup">
          {[{ value: undefined, label: translateText('gallery.any') }, ...options].map((option) => (
            <Touchable
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={option.value === value}
              onPress={() => selectValue(option.value)}
              style={styles.option}
            >
              <Icon name={option.value === value ? 'radiobox-marked' : 'radiobox-blank'} />
              <AppText>{option.label}</AppText>
            </Touchable>
          ))}
        </View>
      </AppDialog>
    </>
  )
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
})

export default FilterChip
