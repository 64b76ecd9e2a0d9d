import type { Photo } from '@teledial/domain'
import { type ReactElement, useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { fitContainer, Gallery } from 'react-native-zoom-toolkit'
import AppText from '../components/common/AppText'
import IconButton from '../components/common/IconButton'
import RemoteImage from '../components/common/RemoteImage'
import Row from '../components/common/Row'
import { SPACING } from '../config/theme.config'
import { createStylesHook } from '../hooks/useTheme'
import { translateText } from '../lang/i18n'
import type { ScreenProps } from '../navigation/types'

/** Shows photos full screen, with swipe to page and pinch to zoom. */
const PhotoViewerScreen = ({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactElement => {
  const { photos, initialIndex } = route.params
  const styles = useStyles()
  const windowSize = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const [photoIndex, setPhotoIndex] = useState(initialIndex)

  const renderPhoto = (photo: Photo, index: number): ReactElement => (
    <RemoteImage
      uri={photo.url}
      placeholderUri={photo.mediumUrl}
      allowDownscaling={false}
      alt={translateText('photos.photo', { number: index + 1 })}
      style={fitContainer(photo.width / photo.height, windowSize)}
    />
  )

  return (
    <View style={styles.screen}>
      <Gallery
        data={photos}
        initialIndex={initialIndex}
        windowSize={3}
        renderItem={renderPhoto}
        onIndexChange={setPhotoIndex}
      />
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <Row isJustified>
          <IconButton
            icon="close"
            color="onOverlay"
            label={translateText('common.close')}
            onPress={navigation.goBack}
          />
          <AppText variant="strong" color="onOverlay">
            {translateText('photos.position', { number: photoIndex + 1, total: photos.length })}
          </AppText>
        </Row>
      </View>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: 'black' },
  header: {
    position: 'absolute',
    width: '100%',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
    backgroundColor: colors.overlay,
  },
}))

export default PhotoViewerScreen
