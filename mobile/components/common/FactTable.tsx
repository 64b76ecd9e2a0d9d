import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../config/theme.config'
import { type TextKey, translateText } from '../../lang/i18n'
import AppText from './AppText'
import RowGroup from './RowGroup'

/** A label and its value. A fact without a value is not shown. */
export type Fact = [labelKey: TextKey, value: string | null]

interface FactTableProps {
  facts: Fact[]
}

/** A two-column table of labels and values. */
const FactTable = ({ facts }: FactTableProps): ReactElement => (
  <RowGroup>
    {facts
      .filter(([, value]) => value)
      .map(([labelKey, value]) => (
        <View key={labelKey} accessible style={styles.row}>
          <AppText color="textSecondary" style={styles.label}>
            {translateText(labelKey)}
          </AppText>
          <AppText style={styles.value}>{value}</AppText>
        </View>
      ))}
  </RowGroup>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  label: { flex: 2 },
  value: { flex: 3 },
})

export default FactTable
