import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import AnnouncedText from '../common/AnnouncedText'
import AppText from '../common/AppText'
import Caption from '../common/Caption'

export interface FieldProps {
  label?: string
  hint?: string
  errorMessage?: string
}

/** A control with its label above, and its error or hint below. */
const Field = ({ label, hint, errorMessage, children }: FieldProps & { children: ReactNode }): ReactElement => (
  <View style={styles.field}>
    {Boolean(label) && <AppText variant="label">{label}</AppText>}
    {children}
    {errorMessage ? (
      <AnnouncedText role="alert" variant="caption" color="error">
        {errorMessage}
      </AnnouncedText>
    ) : (
      Boolean(hint) && <Caption>{hint}</Caption>
    )}
  </View>
)

const styles = StyleSheet.create({
  field: { gap: 6 },
})

export default Field
