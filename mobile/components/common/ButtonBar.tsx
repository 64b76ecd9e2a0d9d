import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../config/theme.config'

interface ButtonBarProps {
  children: ReactNode
}

/** Spreads text buttons evenly across a card. */
const ButtonBar = ({ children }: ButtonBarProps): ReactElement => <View style={styles.bar}>{children}</View>

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', paddingVertical: SPACING.xs },
})

export default ButtonBar
