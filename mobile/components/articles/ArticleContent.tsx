import { useQuery } from '@tanstack/react-query'
import type { ArticleSummary } from '@teledial/domain'
import type { ReactElement } from 'react'
import * as ArticleService from '../../services/ArticleService'
import AppText from '../common/AppText'
import Column from '../common/Column'
import QueryFallback from '../common/QueryFallback'
import FullBleed from '../layout/FullBleed'
import ArticleBody from './ArticleBody'
import ArticleByline from './ArticleByline'
import ArticleCover from './ArticleCover'

interface ArticleContentProps {
  article: ArticleSummary
}

/** An article's heading, which the summary provides at once, and its body. */
const ArticleContent = ({ article }: ArticleContentProps): ReactElement => {
  const bodyQuery = useQuery(ArticleService.buildBodyQuery(article))
  return (
    <>
      <FullBleed>
        <ArticleCover article={article} />
      </FullBleed>
      <Column>
        <ArticleByline article={article} />
        <AppText role="heading" variant="title">
          {article.title}
        </AppText>
      </Column>
      {bodyQuery.data === undefined ? <QueryFallback query={bodyQuery} /> : <ArticleBody html={bodyQuery.data} />}
    </>
  )
}

export default ArticleContent
