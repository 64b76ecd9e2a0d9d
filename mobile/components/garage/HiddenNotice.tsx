import type { ReactElement } from 'react'
import { useProfile } from '../../hooks/useProfile'
import { translateText } from '../../lang/i18n'
import Notice from '../common/Notice'

interface HiddenNoticeProps {
  subject: 'car' | 'listing'
}

/** Tells an owner that an editor has hidden the car or listing, and whom to write to. */
const HiddenNotice = ({ subject }: HiddenNoticeProps): ReactElement => {
  const supportEmail = useProfile()?.supportEmail ?? ''
  return <Notice isError message={translateText(`hiddenByEditor.${subject}`, { supportEmail })} />
}

export default HiddenNotice
