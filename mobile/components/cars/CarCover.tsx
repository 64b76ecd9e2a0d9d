import type { ReactElement } from 'react'
import { PHOTO_ASPECT_RATIO } from '../../config/theme.config'
import { createStylesHook } from '../../hooks/useTheme'
import type { CarDescription } from '../../utils/carFormat'
import CarDrawing from '../catalogue/CarDrawing'
import RemoteImage from '../common/RemoteImage'

interface CarCoverProps {
  photoUrl?: string
  description: CarDescription
}

/** A car's cover photo or, when it has none, its drawing in its own colour. */
const CarCover = ({ photoUrl, description }: CarCoverProps): ReactElement => {
  const styles = useStyles()
  return photoUrl ? (
    <RemoteImage uri={photoUrl} style={styles.cover} />
  ) : (
    <CarDrawing heroImageKey={description.heroImageKey} colourHex={description.colourHex} style={styles.cover} />
  )
}

const useStyles = createStylesHook((colors) => ({
  cover: { width: '100%', aspectRatio: PHOTO_ASPECT_RATIO, backgroundColor: colors.surfaceMuted },
}))

export default CarCover
