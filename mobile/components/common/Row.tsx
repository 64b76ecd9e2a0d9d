import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../config/theme.config'

interface RowProps {
  gap?: keyof typeof SPACING
  canWrap?: boolean
  /** Pushes the first and last children to the edges. */
  isJustified?: boolean
  children: ReactNode
}

/** Lays its children out horizontally, centred vertically. */
const Row = ({ gap = 'sm', canWrap, isJustified, children }: RowProps): ReactElement => (
  <View style={[styles.row, { gap: SPACING[gap] }, canWrap && styles.wrapping, isJustified && styles.justified]}>
    {children}
  </View>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  justified: { justifyContent: 'space-between' },
})

export default Row
