import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import ArticleContent from '../components/articles/ArticleContent'
import FallbackScreen from '../components/layout/FallbackScreen'
import ScrollScreen from '../components/layout/ScrollScreen'
import type { ScreenProps } from '../navigation/types'
import * as ArticleService from '../services/ArticleService'

/** One article. */
const ArticleReaderScreen = ({ route }: ScreenProps<'ArticleReader'>): ReactElement => {
  const query = useQuery(ArticleService.articlesQuery)
  const article = query.data?.find(({ id }) => id === route.params.articleId)
  if (!article) {
    return <FallbackScreen query={query} />
  }

  return (
    <ScrollScreen>
      <ArticleContent article={article} />
    </ScrollScreen>
  )
}

export default ArticleReaderScreen
