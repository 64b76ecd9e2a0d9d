import type { MixedStyleDeclaration } from 'react-native-render-html'
import { type Colors, SPACING, TEXT_VARIANTS } from '../../config/theme.config'

interface ArticleStyles {
  baseStyle: MixedStyleDeclaration
  tagsStyles: Record<string, MixedStyleDeclaration>
}

/** Builds the typography of an article body. */
export const buildArticleStyles = (colors: Colors): ArticleStyles => {
  const block = { marginTop: 0, marginBottom: SPACING.md }
  const heading = { marginTop: SPACING.lg, marginBottom: SPACING.sm }
  const cell = { ...TEXT_VARIANTS.caption, flex: 1, padding: SPACING.sm }
  return {
    baseStyle: { fontSize: 17, lineHeight: 26, color: colors.text },
    tagsStyles: {
      h1: { ...heading, ...TEXT_VARIANTS.title },
      h2: { ...heading, ...TEXT_VARIANTS.title, fontSize: 22 },
      h3: { ...heading, ...TEXT_VARIANTS.heading },
      h4: { ...heading, ...TEXT_VARIANTS.strong },
      p: block,
      ul: block,
      ol: block,
      li: { marginBottom: 6, paddingLeft: SPACING.xs },
      a: { color: colors.primary, textDecorationColor: colors.primary },
      blockquote: {
        ...block,
        marginHorizontal: 0,
        paddingLeft: SPACING.lg,
        borderLeftWidth: 3,
        borderLeftColor: colors.warning,
      },
      figure: { ...block, marginHorizontal: 0 },
      figcaption: { ...TEXT_VARIANTS.caption, color: colors.textSecondary },
      hr: { backgroundColor: colors.border },
      table: { borderWidth: 1, borderBottomWidth: 0, borderColor: colors.border, backgroundColor: colors.surface },
      tr: { borderBottomWidth: 1, borderBottomColor: colors.border },
      th: { ...cell, backgroundColor: colors.primaryContainer },
      td: cell,
    },
  }
}
