import { useQuery } from '@tanstack/react-query'
import type { ArticleSummary } from '@teledial/domain'
import { type ReactElement, useState } from 'react'
import type { ListRenderItem } from 'react-native'
import ArticleCard from '../components/articles/ArticleCard'
import ChipScroller from '../components/common/ChipScroller'
import ChoiceChip from '../components/common/ChoiceChip'
import Column from '../components/common/Column'
import EmptyState from '../components/common/EmptyState'
import SearchBox from '../components/forms/SearchBox'
import ListScreen from '../components/layout/ListScreen'
import { translateText } from '../lang/i18n'
import * as ArticleService from '../services/ArticleService'
import { matchesSearch } from '../utils/textFormat'

const CATEGORY_CHIPS = ['all', 'buyersGuide', 'ownership', 'history'] as const

const renderArticle: ListRenderItem<ArticleSummary> = ({ item }) => <ArticleCard article={item} />

/** The articles, with search and category chips. */
const ArticlesScreen = (): ReactElement => {
  const query = useQuery(ArticleService.articlesQuery)
  const [selectedChip, setSelectedChip] = useState<(typeof CATEGORY_CHIPS)[number]>('all')
  const [searchText, setSearchText] = useState('')
  const articles = query.data
    ?.filter(({ category }) => selectedChip === 'all' || category === selectedChip)
    .filter(({ title, excerpt }) => matchesSearch(`${title} ${excerpt}`, searchText))

  return (
    <ListScreen
      query={query}
      data={articles}
      renderItem={renderArticle}
      windowSize={7}
      ListHeaderComponent={
        <Column gap="md">
          <SearchBox label={translateText('articles.search')} text={searchText} onChangeText={setSearchText} />
          <ChipScroller>
            {CATEGORY_CHIPS.map((chip) => (
              <ChoiceChip
                key={chip}
                label={translateText(`articleCategory.${chip}`)}
                isSelected={chip === selectedChip}
                onPress={() => setSelectedChip(chip)}
              />
            ))}
          </ChipScroller>
        </Column>
      }
      emptyState={
        <EmptyState
          icon="book-open-outline"
          title={translateText('articles.noMatch')}
          message={translateText('articles.noMatchHint')}
        />
      }
    />
  )
}

export default ArticlesScreen
