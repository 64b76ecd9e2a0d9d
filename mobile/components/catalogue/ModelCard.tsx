import { useNavigation } from '@react-navigation/native'
import { formatYearRange, type Model } from '@teledial/domain'
import { memo, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { SPACING } from '../../config/theme.config'
import AppText from '../common/AppText'
import Caption from '../common/Caption'
import Card from '../common/Card'
import CarDrawing from './CarDrawing'

interface ModelCardProps {
  model: Model
}

/** A model in the two-column grid. */
const ModelCard = ({ model }: ModelCardProps): ReactElement => {
  const navigation = useNavigation()
  const width = (useWindowDimensions().width - 3 * SPACING.lg) / 2

  return (
    <Card
      isPadded={false}
      accessibilityLabel={`${model.name}, ${formatYearRange(model)}`}
      onPress={() => navigation.navigate('ModelDetail', { modelId: model.id })}
      style={{ width }}
    >
      <CarDrawing heroImageKey={model.heroImageKey} colourHex={model.heroColourHex} style={styles.drawing} />
      <View style={styles.caption}>
        <AppText variant="strong">{model.name}</AppText>
        <Caption>{formatYearRange(model)}</Caption>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  drawing: { aspectRatio: 1.9 },
  caption: { padding: SPACING.md },
})

export default memo(ModelCard)
