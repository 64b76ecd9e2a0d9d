import { useNavigation } from '@react-navigation/native'
import type { ArticleSummary } from '@teledial/domain'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../config/theme.config'
import AppText from '../common/AppText'
import Caption from '../common/Caption'
import Card from '../common/Card'
import ArticleByline from './ArticleByline'
import ArticleCover from './ArticleCover'

interface ArticleCardProps {
  article: ArticleSummary
}

/** An article in the list. */
const ArticleCard = ({ article }: ArticleCardProps): ReactElement => {
  const navigation = useNavigation()
  return (
    <Card
      isPadded={false}
      accessibilityLabel={article.title}
      onPress={() => navigation.navigate('ArticleReader', { articleId: article.id })}
    >
      <ArticleCover article={article} />
      <View style={styles.text}>
        <ArticleByline article={article} />
        <AppText variant="heading">{article.title}</AppText>
        {article.excerpt !== '' && <Caption numberOfLines={3}>{article.excerpt}</Caption>}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  text: { gap: SPACING.xs, padding: SPACING.lg },
})

export default memo(ArticleCard)
