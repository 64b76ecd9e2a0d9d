import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { translateText } from '../../lang/i18n'
import * as ArticleService from '../../services/ArticleService'
import ListRow from '../common/ListRow'
import RowGroup from '../common/RowGroup'
import Section from '../common/Section'

const MAX_ARTICLE_COUNT = 8

interface RelatedArticlesProps {
  modelId: string
}

/** Links to the articles about a model. */
const RelatedArticles = ({ modelId }: RelatedArticlesProps): ReactElement | null => {
  const navigation = useNavigation()
  const { data: articles = [] } = useQuery(ArticleService.articlesQuery)
  const relatedArticles = articles.filter(({ relatedModelIds }) => relatedModelIds.includes(modelId))
  if (relatedArticles.length === 0) {
    return null
  }

  return (
    <Section title={translateText('models.relatedArticles')}>
      <RowGroup>
        {relatedArticles.slice(0, MAX_ARTICLE_COUNT).map(({ id, title, category }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={translateText(`articleCategory.${category}`)}
            onPress={() => navigation.navigate('ArticleReader', { articleId: id })}
          />
        ))}
      </RowGroup>
    </Section>
  )
}

export default RelatedArticles
