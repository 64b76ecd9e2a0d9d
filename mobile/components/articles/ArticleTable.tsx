import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { type CustomRendererProps, type TBlock, type TNode, useContentWidth } from 'react-native-render-html'
import { SPACING } from '../../config/theme.config'
import { translateText } from '../../lang/i18n'
import Caption from '../common/Caption'
import Icon from '../common/Icon'
import Row from '../common/Row'

const MIN_COLUMN_WIDTH = 110

const countColumns = (tnode: TNode): number =>
  tnode.tagName === 'tr' ? tnode.children.length : Math.max(0, ...tnode.children.map(countColumns))

/** Renders a `table` element with equal columns, scrolling sideways when they do not fit. */
const ArticleTable = ({ TDefaultRenderer, ...props }: CustomRendererProps<TBlock>): ReactElement => {
  const { fontScale } = useWindowDimensions()
  const contentWidth = useContentWidth()
  const width = Math.max(contentWidth, countColumns(props.tnode) * MIN_COLUMN_WIDTH * fontScale)

  return (
    <View style={styles.table}>
      {width > contentWidth && (
        <Row gap="xs">
          <Icon name="arrow-left-right" color="textSecondary" size={16} />
          <Caption>{translateText('articles.wideTable')}</Caption>
        </Row>
      )}
      <ScrollView horizontal persistentScrollbar>
        <View style={{ width }}>
          <TDefaultRenderer {...props} />
        </View>
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  table: { gap: SPACING.xs, marginBottom: SPACING.lg },
})

export default ArticleTable
