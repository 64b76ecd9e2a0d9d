import { type ArticleSummary, formatUkDate } from '@teledial/domain'
import type { ReactElement } from 'react'
import { translateText } from '../../lang/i18n'
import { joinDetails } from '../../utils/textFormat'
import AppText from '../common/AppText'

interface ArticleBylineProps {
  article: ArticleSummary
}

/** An article's category and published date. */
const ArticleByline = ({ article }: ArticleBylineProps): ReactElement => (
  <AppText variant="label" color="primary">
    {joinDetails(translateText(`articleCategory.${article.category}`), formatUkDate(article.publishedAt))}
  </AppText>
)

export default ArticleByline
