import type { ReactElement } from 'react'
import { View } from 'react-native'
import { LARGE_FONT_SCALE, SPACING } from '../../config/theme.config'
import { createStylesHook } from '../../hooks/useTheme'
import { translateText } from '../../lang/i18n'
import { joinDetails } from '../../utils/textFormat'
import AppText from '../common/AppText'
import Caption from '../common/Caption'

interface AdvertFrameProps {
  sponsorName: string
  headline: string
}

/** The look of an advert, always labelled as one. */
const AdvertFrame = ({ sponsorName, headline }: AdvertFrameProps): ReactElement => (
  <View style={useStyles().frame}>
    <Caption numberOfLines={1} maxFontSizeMultiplier={LARGE_FONT_SCALE}>
      {joinDetails(translateText('common.advertisement'), sponsorName)}
    </Caption>
    <AppText variant="label" color="primary" numberOfLines={2} maxFontSizeMultiplier={LARGE_FONT_SCALE}>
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
