import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { LARGE_FONT_SCALE, SPACING } from '../../config/theme.config'
import { type TextKey, translateText } from '../../lang/i18n'
import AppText from './AppText'
import RowGroup from './RowGroup'

/** A label and its value. A fact without a value is not shown. */
export type Fact = [labelKey: TextKey, value: string | null]

interface FactTableProps {
  facts: Fact[]
}

/** A table of labels and values, in two columns unless the text is large. */
const FactTable = ({ facts }: FactTableProps): ReactElement => {
  const hasColumns = useWindowDimensions().fontScale <= LARGE_FONT_SCALE
  return (
    <RowGroup>
      {facts
        .filter(([, value]) => value)
        .map(([labelKey, value]) => (
          <View key={labelKey} accessible style={[styles.row, hasColumns && styles.columns]}>
            <AppText color="textSecondary" style={hasColumns && styles.label}>
              {translateText(labelKey)}
            </AppText>
            <AppText style={hasColumns && styles.value}>{value}</AppText>
          </View>
        ))}
    </RowGroup>
  )
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.md },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  label: { flex: 2 },
  value: { flex: 3 },
})

export default FactTable
