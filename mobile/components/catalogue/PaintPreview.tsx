import type { Model } from '@teledial/domain'
import { type ReactElement, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { MIN_TARGET_SIZE, SPACING } from '../../config/theme.config'
import { translateText } from '../../lang/i18n'
import { formatColourLabel } from '../../utils/modelFormat'
import AppText from '../common/AppText'
import Caption from '../common/Caption'
import Card from '../common/Card'
import Row from '../common/Row'
import Touchable from '../common/Touchable'
import CarDrawing from './CarDrawing'
import Swatch from './Swatch'

interface PaintPreviewProps {
  model: Model
}

/** The model's drawing and the strip of swatches that repaints it. */
const PaintPreview = ({ model }: PaintPreviewProps): ReactElement => {
  const [selectedId, setSelectedId] = useState<string>()
  // The model card's paint comes first, so that the initial selection is on screen.
  const colours = [
    ...model.colours.filter(({ hex }) => hex === model.heroColourHex),
    ...model.colours.filter(({ hex }) => hex !== model.heroColourHex),
  ]
  const selectedColour = colours.find(({ id }) => id === selectedId) ?? colours[0]

  return (
    <Card isPadded={false}>
      <CarDrawing
        heroImageKey={model.heroImageKey}
        colourHex={selectedColour?.hex ?? model.heroColourHex}
        style={styles.drawing}
      />
      {selectedColour && (
        <>
          <View style={styles.caption}>
            <Caption>{translateText('models.colours')}</Caption>
            <Row canWrap isJustified gap="xs">
              <AppText variant="strong">{selectedColour.name}</AppText>
              {selectedColour.paintCode !== null && (
                <Caption>{translateText('models.paintCode', { paintCode: selectedColour.paintCode })}</Caption>
              )}
            </Row>
          </View>
          <ScrollView horizontal role="radiogroup" contentContainerStyle={styles.strip}>
            {colours.map((colour) => (
              <Touchable
                key={colour.id}
                role="radio"
                aria-label={formatColourLabel(colour)}
                aria-checked={colour === selectedColour}
                onPress={() => setSelectedId(colour.id)}
              >
                <Swatch hex={colour.hex} size={MIN_TARGET_SIZE} isSelected={colour === selectedColour} />
              </Touchable>
            ))}
          </ScrollView>
        </>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  drawing: { aspectRatio: 2.1 },
  caption: { gap: 2, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  strip: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
})

export default PaintPreview
