import type { ReactElement } from 'react'
import { View } from 'react-native'
import { SPACING } from '../../config/theme.config'
import { createStylesHook } from '../../hooks/useTheme'
import { translateText } from '../../lang/i18n'
import { useIsOffline } from '../../stores/connectionStore'
import AnnouncedText from '../common/AnnouncedText'

/** The bar under the header that shows while the app is offline. */
const OfflineBar = (): ReactElement | null => {
  const styles = useStyles()
  if (!useIsOffline()) {
    return null
  }
  return (
    <View style={styles.bar}>
      <AnnouncedText variant="label" color="onWarning" isCentered>
        {translateText('common.offline')}
      </AnnouncedText>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  bar: { padding: SPACING.sm, backgroundColor: colors.warning },
}))

export default OfflineBar
