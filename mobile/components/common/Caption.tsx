import type { ReactElement } from 'react'
import type { TextProps } from 'react-native'
import AppText from './AppText'

/** Small secondary text. */
const Caption = (props: TextProps): ReactElement => <AppText variant="caption" color="textSecondary" {...props} />

export default Caption
