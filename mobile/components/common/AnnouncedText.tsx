import { type ReactElement, useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import AppText, { type AppTextProps } from './AppText'

interface AnnouncedTextProps extends AppTextProps {
  children: string
}

/** Text that a screen reader speaks when it appears or changes. Unlike `aria-live`, this also works on iOS. */
const AnnouncedText = (props: AnnouncedTextProps): ReactElement => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(props.children)
  }, [props.children])

  return <AppText {...props} />
}

export default AnnouncedText
