import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../config/theme.config'

interface ColumnProps {
  gap?: keyof typeof SPACING
  /** Takes the remaining width of the enclosing row. */
  isFlexible?: boolean
  children: ReactNode
}

/** Lays its children out vertically. */
const Column = ({ gap = 'xs', isFlexible, children }: ColumnProps): ReactElement => (
  <View style={[{ gap: SPACING[gap] }, isFlexible && styles.flexible]}>{children}</View>
)

const styles = StyleSheet.create({
  flexible: { flex: 1 },
})

export default Column
