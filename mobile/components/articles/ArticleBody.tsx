import { memo, type ReactElement, useMemo } from 'react'
import { useWindowDimensions } from 'react-native'
import RenderHtml, { defaultFallbackFonts, defaultSystemFonts, type RenderHTMLProps } from 'react-native-render-html'
import { SPACING } from '../../config/theme.config'
import { useTheme } from '../../hooks/useTheme'
import { openLink } from '../../utils/links'
import ArticleImage from './ArticleImage'
import { buildArticleStyles } from './articleStyles'
import ArticleTable from './ArticleTable'

// The library sets these through defaultProps, which React 19 ignores.
const LIBRARY_DEFAULTS: Partial<RenderHTMLProps> = {
  emSize: 16,
  enableCSSInlineProcessing: false,
  enableUserAgentStyles: true,
  fallbackFonts: defaultFallbackFonts,
  htmlParserOptions: { decodeEntities: true },
  systemFonts: defaultSystemFonts,
}

const RENDERERS = { img: ArticleImage, table: ArticleTable }

const RENDERERS_PROPS: RenderHTMLProps['renderersProps'] = { a: { onPress: (_event, href) => openLink(href) } }

interface ArticleBodyProps {
  html: string
}

/** Renders an article's sanitized HTML as native views. */
const ArticleBody = ({ html }: ArticleBodyProps): ReactElement => {
  const { colors } = useTheme()
  const { width } = useWindowDimensions()
  const articleStyles = useMemo(() => buildArticleStyles(colors), [colors])
  const source = useMemo(() => ({ html }), [html])

  return (
    <RenderHtml
      {...LIBRARY_DEFAULTS}
      {...articleStyles}
      source={source}
      contentWidth={width - 2 * SPACING.lg}
      renderers={RENDERERS}
      renderersProps={RENDERERS_PROPS}
    />
  )
}

export default memo(ArticleBody)
