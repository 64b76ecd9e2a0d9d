import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ColorName } from '../../config/theme.config'
import { useTheme } from '../../hooks/useTheme'
import AppText from './AppText'

export type PillTone = 'neutral' | 'primary' | 'success' | 'warning' | 'alert'

const TONE_COLORS: Record<PillTone, { fill: ColorName; text: ColorName }> = {
  neutral: { fill: 'surfaceMuted', text: 'text' },
  primary: { fill: 'primaryContainer', text: 'primary' },
  success: { fill: 'successContainer', text: 'success' },
  warning: { fill: 'warning', text: 'onWarning' },
  alert: { fill: 'forSale', text: 'onForSale' },
}

interface PillProps {
  label: string
  tone?: PillTone
}

/** A short status label. */
const Pill = ({ label, tone = 'neutral' }: PillProps): ReactElement => {
  const { fill, text } = TONE_COLORS[tone]
  return (
    <View style={[styles.pill, { backgroundColor: useTheme().colors[fill] }]}>
      <AppText variant="label" color={text}>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 3, borderRadius: 14 },
})

export default Pill
