import { type ReactElement, useState } from 'react'
import { StyleSheet } from 'react-native'
import type { CustomRendererProps, TBlock } from 'react-native-render-html'
import { BORDER_RADIUS, PHOTO_ASPECT_RATIO, SPACING } from '../../config/theme.config'
import RemoteImage from '../common/RemoteImage'

/** Renders an `img` element through the disk cache, no wider than its own pixels. */
const ArticleImage = ({ tnode }: CustomRendererProps<TBlock>): ReactElement | null => {
  const { src, alt } = tnode.attributes
  const [size, setSize] = useState<{ width: number; height: number }>()
  const [hasFailed, setHasFailed] = useState(false)
  if (!src) {
    return null
  }

  return (
    <RemoteImage
      uri={src}
      alt={alt}
      onLoad={({ source }) => setSize(source)}
      onError={() => setHasFailed(true)}
      style={[
        styles.image,
        size ? { maxWidth: size.width, aspectRatio: size.width / size.height } : hasFailed && styles.collapsed,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: PHOTO_ASPECT_RATIO, marginVertical: SPACING.sm, borderRadius: BORDER_RADIUS },
  // An image with no area would not load when the connection returns.
  collapsed: { aspectRatio: 100 },
})

export default ArticleImage
