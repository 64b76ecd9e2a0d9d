import { BORDER_RADIUS, CONTROL_HEIGHT, SPACING, TEXT_VARIANTS } from '../../config/theme.config'
import { createStylesHook } from '../../hooks/useTheme'

/** Returns the styles that every outlined input shares. */
export const useInputStyles = createStylesHook((colors) => ({
  outline: {
    minHeight: CONTROL_HEIGHT,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: BORDER_RADIUS,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error, borderWidth: 2 },
  text: { padding: SPACING.md, fontSize: TEXT_VARIANTS.body.fontSize, color: colors.text },
  multiline: { minHeight: 2 * CONTROL_HEIGHT, textAlignVertical: 'top' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: SPACING.md },
}))
