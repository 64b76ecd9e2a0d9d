import { MAX_PHOTO_MEGABYTES } from '@teledial/domain'
import type { ReactElement } from 'react'
import { useGateways } from '../../context/GatewayContext'
import type { PhotoDrafts } from '../../hooks/usePhotoDrafts'
import { useSingleMutation } from '../../hooks/useSingleMutation'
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
  maxCount: number
  /** Labels the first photo as the cover. */
  hasCover?: boolean
}

/** Adds, reorders and removes an editor's photos. */
const PhotoField = ({ photos, maxCount, hasCover = false, ...fieldProps }: PhotoFieldProps): ReactElement => {
  const { photoPicker } = useGateways()
  const remainingCount = maxCount - photos.drafts.length
  const picking = useSingleMutation({
    mutationFn: () => photoPicker.pickPhotos(remainingCount),
    onSuccess: (selection) => photos.addPhotos(selection.photos),
  })
  const rejection = picking.data?.rejection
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
      {remainingCount > 0 && (
        <ActionButton
          variant="outlined"
          icon="image-plus"
          label={translateText('photos.add')}
          isBusy={picking.isPending}
          requiresNetwork
          onPress={picking.runMutation}
        />
      )}
    </Field>
  )
}

export default PhotoField
