import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { PHOTO_ASPECT_RATIO } from '../../config/theme.config'
import { createStylesHook } from '../../hooks/useTheme'
import Icon from '../common/Icon'
import RemoteImage from '../common/RemoteImage'

interface PhotoFrameProps {
  uri: string
}

/** A photo cropped to 3:2, over an icon that shows while it is loading or unavailable. */
const PhotoFrame = ({ uri }: PhotoFrameProps): ReactElement => (
  <View style={useStyles().frame}>
    <Icon name="image-outline" color="outline" size={32} />
    <RemoteImage uri={uri} style={StyleSheet.absoluteFill} />
  </View>
)

const useStyles = createStylesHook((colors) => ({
  frame: {
    width: '100%',
    aspectRatio: PHOTO_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
}))

export default PhotoFrame
