import type { ReactElement } from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'
import { type ColorName, TEXT_VARIANTS } from '../../config/theme.config'
import { useTheme } from '../../hooks/useTheme'

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS
  color?: ColorName
  isCentered?: boolean
}

/** Text in one of the theme's variants and colours, which wraps inside a row. */
const AppText = ({ variant = 'body', color = 'text', isCentered, style, ...props }: AppTextProps): ReactElement => {
  const { colors } = useTheme()
  return (
    <Text
      {...props}
      style={[styles.text, TEXT_VARIANTS[variant], { color: colors[color] }, isCentered && styles.centered, style]}
    />
  )
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
})

export default AppText
