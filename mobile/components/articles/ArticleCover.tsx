import type { ArticleCategory, ArticleSummary, HeroImageKey } from '@teledial/domain'
import type { ReactElement } from 'react'
import { createStylesHook } from '../../hooks/useTheme'
import CarDrawing from '../catalogue/CarDrawing'
import RemoteImage from '../common/RemoteImage'

const COVER_DRAWINGS: Record<ArticleCategory, { heroImageKey: HeroImageKey; colourHex: string }> = {
  buyersGuide: { heroImageKey: 'body-s4', colourHex: '#C8171E' },
  ownership: { heroImageKey: 'body-gts', colourHex: '#1F92CC' },
  history: { heroImageKey: 'body-928', colourHex: '#5C9A3C' },
  other: { heroImageKey: 'body-s', colourHex: '#2F72A8' },
}

interface ArticleCoverProps {
  article: ArticleSummary
}

/** A club article's lead image, if it has one, or a drawing for one of our own articles. */
const ArticleCover = ({ article }: ArticleCoverProps): ReactElement | null => {
  const styles = useStyles()
  if (article.origin === 'teledial') {
    return <CarDrawing {...COVER_DRAWINGS[article.category]} style={styles.drawing} />
  }
  return article.imageUrl === null ? null : <RemoteImage uri={article.imageUrl} style={styles.image} />
}

const useStyles = createStylesHook((colors) => ({
  drawing: { aspectRatio: 2.6 },
  image: { aspectRatio: 16 / 9, backgroundColor: colors.surfaceMuted },
}))

export default ArticleCover
