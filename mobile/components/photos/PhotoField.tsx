import { MAX_PHOTO_MEGABYTES } from '@teledial/domain'
import type { ReactElement } from 'react'
import type { PhotoDrafts } from '../../hooks/usePhotoDrafts'
import { translateText } from '../../lang/i18n'
import { ignoreError } from '../../utils/errors'
import ActionButton from '../common/ActionButton'
import Notice from '../common/Notice'
import PermissionNotice from '../common/PermissionNotice'
import Row from '../common/Row'
import Field, { type FieldProps } from '../forms/Field'
import PhotoTile from './PhotoTile'

interface PhotoFieldProps extends FieldProps {
  photos: PhotoDrafts
  /** Labels the first photo as the cover. */
  hasCover?: boolean
}

/** Adds, reorders and removes an editor's photos. */
const PhotoField = ({ photos, hasCover = false, ...fieldProps }: PhotoFieldProps): ReactElement => {
  const { rejection } = photos
  const uploadError = photos.drafts.find((draft) => draft.errorMessage)?.errorMessage

  return (
    <Field {...fieldProps}>
      {photos.drafts.length > 0 && (
        <Row canWrap isJustified>
          {photos.drafts.map((draft, index) => (
            <PhotoTile
              key={draft.id}
              draft={draft}
              index={index}
              isCover={hasCover && index === 0}
              onMoveEarlier={() => photos.movePhotoEarlier(draft)}
              onRemove={() => photos.removePhoto(draft)}
            />
          ))}
        </Row>
      )}
      {uploadError !== undefined && (
        <Notice
          isError
          message={uploadError}
          action={{
            label: translateText('photos.retryUpload'),
            onPress: () => photos.completeUploads().catch(ignoreError),
          }}
        />
      )}
      {rejection === 'permissionDenied' && <PermissionNotice message={translateText('photos.permissionDenied')} />}
      {rejection && rejection !== 'permissionDenied' && (
        <Notice isError message={translateText(`photos.${rejection}`, { limit: MAX_PHOTO_MEGABYTES })} />
      )}
      {!photos.isFull && (
        <ActionButton
          variant="outlined"
          icon="image-plus"
          label={translateText('photos.add')}
          isBusy={photos.isPicking}
          requiresNetwork
          onPress={photos.pickPhotos}
        />
      )}
    </Field>
  )
}

export default PhotoField
