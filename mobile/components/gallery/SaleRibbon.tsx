import { formatPounds } from '@teledial/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { BORDER_RADIUS, LARGE_FONT_SCALE, SPACING } from '../../config/theme.config'
import { createStylesHook } from '../../hooks/useTheme'
import { translateText } from '../../lang/i18n'
import AppText from '../common/AppText'

interface SaleRibbonProps {
  priceGbp: number
}

/** The "For sale" ribbon and price over a photo. */
const SaleRibbon = ({ priceGbp }: SaleRibbonProps): ReactElement => {
  const styles = useStyles()
  return (
    <View style={styles.ribbon}>
      <AppText
        variant="strong"
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
        color="onForSale"
        style={[styles.text, styles.forSale]}
      >
        {translateText('listingStatus.active')}
      </AppText>
      <AppText variant="strong" maxFontSizeMultiplier={LARGE_FONT_SCALE} color="onOverlay" style={styles.text}>
        {formatPounds(priceGbp)}
      </AppText>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  ribbon: {
    position: 'absolute',
    top: SPACING.md,
    left: 0,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    borderTopRightRadius: BORDER_RADIUS,
    borderBottomRightRadius: BORDER_RADIUS,
    backgroundColor: colors.overlay,
  },
  text: { paddingHorizontal: SPACING.md, paddingVertical: 6 },
  forSale: { backgroundColor: colors.forSale },
}))

export default SaleRibbon
