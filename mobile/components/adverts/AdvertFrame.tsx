import type { ReactElement } from 'react'
import { View } from 'react-native'
import { SPACING } from '../../config/theme.config'
import { createStylesHook } from '../../hooks/useTheme'
import { translateText } from '../../lang/i18n'
import { joinDetails } from '../../utils/textFormat'
import AppText from '../common/AppText'
import Caption from '../common/Caption'

// The banner is fixed on screen, so unlimited text scaling would cover the list.
const MAX_FONT_SCALE = 1.3

interface AdvertFrameProps {
  sponsorName: string
  headline: string
}

/** The look of an advert, always labelled as one. */
const AdvertFrame = ({ sponsorName, headline }: AdvertFrameProps): ReactElement => (
  <View style={useStyles().frame}>
    <Caption numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {joinDetails(translateText('common.advertisement'), sponsorName)}
    </Caption>
    <AppText variant="label" color="primary" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {headline}
    </AppText>
  </View>
)

const useStyles = createStylesHook((colors) => ({
  frame: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.primaryContainer,
  },
}))

export default AdvertFrame
