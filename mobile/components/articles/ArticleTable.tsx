import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { type CustomRendererProps, type TBlock, type TNode, useContentWidth } from 'react-native-render-html'
import { SPACING } from '../../config/theme.config'

const MIN_COLUMN_WIDTH = 140

const countColumns = (tnode: TNode): number =>
  tnode.tagName === 'tr' ? tnode.children.length : Math.max(0, ...tnode.children.map(countColumns))

/** Renders a `table` element with equal columns, scrolling sideways when they do not fit. */
const ArticleTable = ({ TDefaultRenderer, ...props }: CustomRendererProps<TBlock>): ReactElement => {
  const { fontScale } = useWindowDimensions()
  const width = Math.max(useContentWidth(), countColumns(props.tnode) * MIN_COLUMN_WIDTH * fontScale)

  return (
    <ScrollView horizontal persistentScrollbar style={styles.scroller}>
      <View style={{ width }}>
        <TDefaultRenderer {...props} />
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginVertical: SPACING.md },
})

export default ArticleTable
