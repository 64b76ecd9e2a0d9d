import { useNavigation } from '@react-navigation/native'
import type { Photo } from '@teledial/domain'
import { type ReactElement, useState } from 'react'
import { FlatList, useWindowDimensions, View } from 'react-native'
import { SPACING } from '../../config/theme.config'
import { createStylesHook } from '../../hooks/useTheme'
import { translateText } from '../../lang/i18n'
import AppText from '../common/AppText'
import Touchable from '../common/Touchable'
import PhotoFrame from './PhotoFrame'

interface PhotoCarouselProps {
  photos: Photo[]
}

/** A full-width pager of photos. A tap opens the full-screen viewer. */
const PhotoCarousel = ({ photos }: PhotoCarouselProps): ReactElement => {
  const styles = useStyles()
  const navigation = useNavigation()
  const { width } = useWindowDimensions()
  const [photoIndex, setPhotoIndex] = useState(0)
  const total = photos.length

  return (
    <View>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialNumToRender={1}
        windowSize={3}
        data={photos}
        keyExtractor={(photo) => photo.storageKey}
        onScroll={({ nativeEvent }) => setPhotoIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)))}
        renderItem={({ item: photo, index }) => (
          <Touchable
            aria-label={translateText('photos.view', { number: index + 1, total })}
            onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
            style={{ width }}
          >
            <PhotoFrame uri={photo.mediumUrl} />
          </Touchable>
        )}
      />
      {total > 1 && (
        <View style={styles.counter}>
          <AppText variant="label" color="onOverlay">
            {translateText('photos.position', { number: Math.min(photoIndex + 1, total), total })}
          </AppText>
        </View>
      )}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  counter: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: 14,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
}))

export default PhotoCarousel
