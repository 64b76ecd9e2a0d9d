import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { translateText } from '../../lang/i18n'
import ListRow from '../common/ListRow'
import RowGroup from '../common/RowGroup'
import Section from '../common/Section'
import PageLink from './PageLink'

/** Links to About and to the backend's pages, for visitors and members alike. */
const HelpLinks = (): ReactElement => {
  const navigation = useNavigation()
  return (
    <Section title={translateText('me.help')}>
      <RowGroup>
        <ListRow title={translateText('about.title')} onPress={() => navigation.navigate('About')} />
        <PageLink page="support" />
        <PageLink page="privacy" />
        <PageLink page="terms" />
        <PageLink page="delete-account" />
      </RowGroup>
    </Section>
  )
}

export default HelpLinks
