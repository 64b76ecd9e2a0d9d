import { Image, type ImageProps, type ImageSource } from 'expo-image'
import { type ReactElement, useMemo, useState } from 'react'
import { API_URL } from '../../config/env.config'
import { buildAuthHeaders } from '../../services/apiClient'
import { useIsOffline } from '../../stores/connectionStore'
import { useSessionStore } from '../../stores/sessionStore'

interface RemoteImageProps extends Omit<ImageProps, 'source' | 'placeholder'> {
  uri: string
  /** A smaller rendition to show until `uri` has loaded. */
  placeholderUri?: string
}

/** Only our own media URLs receive the bearer token. */
const useImageSource = (uri: string | undefined): ImageSource | undefined => {
  const token = useSessionStore((state) => (uri?.startsWith(`${API_URL}/media/`) ? state.token : null))
  return useMemo(() => (uri ? { uri, headers: token ? buildAuthHeaders(token) : undefined } : undefined), [uri, token])
}

/** An image that stays on disk once seen. */
const RemoteImage = ({ uri, placeholderUri, onError, ...props }: RemoteImageProps): ReactElement => {
  const isOffline = useIsOffline()
  const source = useImageSource(uri)
  const placeholder = useImageSource(placeholderUri)
  const [hasFailed, setHasFailed] = useState(false)

  return (
    <Image
      // The key remounts a failed image, and so loads it again, when the connection returns.
      key={hasFailed && isOffline ? 'failed' : 'active'}
      source={source}
      placeholder={placeholder}
      placeholderContentFit="cover"
      accessible={Boolean(props.alt)}
      cachePolicy="memory-disk"
      onError={(event) => {
        setHasFailed(true)
        onError?.(event)
      }}
      {...props}
    />
  )
}

export default RemoteImage
