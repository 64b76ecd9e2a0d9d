import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../config/theme.config'
import AppText from './AppText'
import Card from './Card'
import Icon from './Icon'

interface BulletListProps {
  sentences: string[]
}

/** A card of bulleted sentences. */
const BulletList = ({ sentences }: BulletListProps): ReactElement => (
  <Card>
    {sentences.map((sentence) => (
      <View key={sentence} style={styles.item}>
        <Icon name="circle-small" />
        <AppText>{sentence}</AppText>
      </View>
    ))}
  </Card>
)

const styles = StyleSheet.create({
  item: { flexDirection: 'row', marginLeft: -SPACING.sm },
})

export default BulletList
