import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { PHOTO_ASPECT_RATIO, SPACING } from '../../config/theme.config'
import type { PhotoDraft } from '../../hooks/usePhotoDrafts'
import { createStylesHook } from '../../hooks/useTheme'
import { translateText } from '../../lang/i18n'
import AppText from '../common/AppText'
import Card from '../common/Card'
import IconButton from '../common/IconButton'
import RemoteImage from '../common/RemoteImage'
import Row from '../common/Row'

interface PhotoTileProps {
  draft: PhotoDraft
  index: number
  isCover: boolean
  onMoveEarlier: () => void
  onRemove: () => void
}

/** One photo in an editor, with its upload status. */
const PhotoTile = ({ draft, index, isCover, onMoveEarlier, onRemove }: PhotoTileProps): ReactElement => {
  const styles = useStyles()
  const { previewUri, isUploading, progress = 0, errorMessage } = draft
  const number = index + 1

  return (
    <Card isPadded={false} style={styles.tile}>
      <View style={styles.preview}>
        <RemoteImage uri={previewUri} alt={translateText('photos.photo', { number })} style={StyleSheet.absoluteFill} />
        {(isUploading || errorMessage !== undefined) && (
          <View style={styles.status}>
            <AppText variant="label" color="onOverlay" isCentered>
              {isUploading
                ? translateText('photos.uploading', { percent: Math.round(progress * 100) })
                : translateText('photos.notUploaded')}
            </AppText>
          </View>
        )}
      </View>
      <Row isJustified>
        {index > 0 ? (
          <IconButton
            icon="arrow-left"
            label={translateText('photos.moveEarlier', { number })}
            onPress={onMoveEarlier}
          />
        ) : (
          <AppText variant="label" style={styles.coverLabel}>
            {isCover && translateText('photos.cover')}
          </AppText>
        )}
        <IconButton
          icon="trash-can-outline"
          color="error"
          label={translateText('photos.remove', { number })}
          onPress={onRemove}
        />
      </Row>
    </Card>
  )
}

const useStyles = createStylesHook((colors) => ({
  tile: { width: '48.5%' },
  preview: { aspectRatio: PHOTO_ASPECT_RATIO, justifyContent: 'flex-end', backgroundColor: colors.surfaceMuted },
  status: { padding: SPACING.xs, backgroundColor: colors.overlay },
  coverLabel: { paddingLeft: SPACING.md },
}))

export default PhotoTile
