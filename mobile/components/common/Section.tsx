import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../config/theme.config'
import AppText from './AppText'

interface SectionProps {
  title: string
  children?: ReactNode
}

/** A heading and its content. */
const Section = ({ title, children }: SectionProps): ReactElement => (
  <View style={styles.section}>
    <AppText role="heading" variant="heading">
      {title}
    </AppText>
    {children}
  </View>
)

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginTop: SPACING.xs },
})

export default Section
