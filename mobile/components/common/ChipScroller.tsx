import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { SPACING } from '../../config/theme.config'

interface ChipScrollerProps {
  children: ReactNode
}

/** One row of chips that scrolls sideways to the edges of the screen. */
const ChipScroller = ({ children }: ChipScrollerProps): ReactElement => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scroller}
    contentContainerStyle={styles.content}
  >
    {children}
  </ScrollView>
)

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.lg },
  content: { gap: 6, paddingHorizontal: SPACING.lg },
})

export default ChipScroller
