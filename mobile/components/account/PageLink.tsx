import type { ReactElement } from 'react'
import { API_URL } from '../../config/env.config'
import { translateText } from '../../lang/i18n'
import { openLink } from '../../utils/links'
import Icon from '../common/Icon'
import ListRow from '../common/ListRow'

interface PageLinkProps {
  page: 'privacy' | 'terms' | 'support' | 'delete-account'
}

/** A row that opens one of the backend's HTML pages in the in-app browser. */
const PageLink = ({ page }: PageLinkProps): ReactElement => (
  <ListRow
    title={translateText(`pages.${page}`)}
    accessory={<Icon name="open-in-new" color="textSecondary" size={18} />}
    onPress={() => openLink(`${API_URL}/${page}`)}
  />
)

export default PageLink
