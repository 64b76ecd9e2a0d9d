import type { ReactElement } from 'react'
import { View } from 'react-native'
import { BORDER_RADIUS, type ColorName, SPACING } from '../../config/theme.config'
import { createStylesHook, useTheme } from '../../hooks/useTheme'
import AppText from '../common/AppText'
import Touchable from '../common/Touchable'

interface SegmentColors {
  fill: ColorName
  text: ColorName
}

export interface Segment<Value> {
  value: Value
  label: string
  selectedColors?: SegmentColors
}

interface SegmentedControlProps<Value> {
  label: string
  segments: Segment<Value>[]
  value: Value
  onChange: (value: Value) => void
}

const SELECTED_COLORS: SegmentColors = { fill: 'primary', text: 'onPrimary' }
const UNSELECTED_COLORS: SegmentColors = { fill: 'surface', text: 'text' }

/** A group of radio buttons in one row, which wraps when the text is large. */
const SegmentedControl = <Value,>({ label, segments, value, onChange }: SegmentedControlProps<Value>): ReactElement => {
  const styles = useStyles()
  const { colors } = useTheme()

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {segments.map(({ selectedColors = SELECTED_COLORS, ...segment }) => {
        const isSelected = segment.value === value
        const { fill, text } = isSelected ? selectedColors : UNSELECTED_COLORS
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, { backgroundColor: colors[fill] }]}
          >
            <AppText variant="label" color={text} isCentered>
              {segment.label}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: BORDER_RADIUS,
    backgroundColor: colors.outline,
  },
  segment: { flexGrow: 1, minWidth: '28%', justifyContent: 'center', padding: SPACING.sm },
}))

export default SegmentedControl
