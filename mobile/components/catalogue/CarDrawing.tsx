import type { HeroImageKey } from '@teledial/domain'
import { memo, type ReactElement } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'
import { SvgXml } from 'react-native-svg'
import drawings from '../../assets/drawings.json'
import { createStylesHook } from '../../hooks/useTheme'

interface CarDrawingProps {
  heroImageKey: HeroImageKey
  colourHex: string
  /** Sets the size of the backdrop. */
  style: StyleProp<ViewStyle>
}

/** A side view of a body style in the given paint, centred on a plain backdrop. */
const CarDrawing = ({ heroImageKey, colourHex, style }: CarDrawingProps): ReactElement => {
  const styles = useStyles()
  return (
    <View aria-hidden style={[styles.backdrop, style]}>
      <View style={styles.drawing}>
        <SvgXml xml={drawings[heroImageKey]} color={colourHex} width="100%" height="100%" />
      </View>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.drawingBackdrop },
  drawing: { width: '90%', aspectRatio: 4720 / 1480 },
}))

export default memo(CarDrawing)
