import type { ReactElement, ReactNode } from 'react'
import { ScrollView, type ScrollViewProps } from 'react-native'
import { useContentStyle } from '../../hooks/useContentStyle'
import OfflineBar from './OfflineBar'

interface ScrollScreenProps {
  refreshControl?: ScrollViewProps['refreshControl']
  children: ReactNode
}

/** The layout of a screen that is neither a list nor a form. */
const ScrollScreen = ({ refreshControl, children }: ScrollScreenProps): ReactElement => (
  <>
    <OfflineBar />
    <ScrollView contentContainerStyle={useContentStyle()} refreshControl={refreshControl}>
      {children}
    </ScrollView>
  </>
)

export default ScrollScreen
