import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../config/theme.config'

interface FullBleedProps {
  children: ReactNode
}

/** Extends the first child of a screen over the screen's padding. */
const FullBleed = ({ children }: FullBleedProps): ReactElement => <View style={styles.container}>{children}</View>

const styles = StyleSheet.create({
  container: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.lg },
})

export default FullBleed
