import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { PHOTO_ASPECT_RATIO } from '../../config/theme.config'
import type { CarDescription } from '../../utils/carFormat'
import CarDrawing from '../catalogue/CarDrawing'
import PhotoFrame from '../photos/PhotoFrame'

interface CarCoverProps {
  photoUrl?: string
  description: CarDescription
}

/** A car's cover photo or, when it has none, its drawing in its own colour. */
const CarCover = ({ photoUrl, description }: CarCoverProps): ReactElement =>
  photoUrl ? (
    <PhotoFrame uri={photoUrl} />
  ) : (
    <CarDrawing heroImageKey={description.heroImageKey} colourHex={description.colourHex} style={styles.drawing} />
  )

const styles = StyleSheet.create({
  drawing: { width: '100%', aspectRatio: PHOTO_ASPECT_RATIO },
})

export default CarCover
