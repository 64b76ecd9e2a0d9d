import Constants from 'expo-constants'
import type { ReactElement } from 'react'
import LogoHeading from '../components/account/LogoHeading'
import AppText from '../components/common/AppText'
import Card from '../components/common/Card'
import Section from '../components/common/Section'
import ScrollScreen from '../components/layout/ScrollScreen'
import { translateText } from '../lang/i18n'

/** The app's version, data sources and trade mark statement. */
const AboutScreen = (): ReactElement => (
  <ScrollScreen>
    <Card>
      <LogoHeading
        title={translateText('about.name')}
        subtitle={translateText('about.version', { version: Constants.expoConfig?.version ?? '' })}
      />
      <AppText>{translateText('about.description')}</AppText>
    </Card>
    <Section title={translateText('about.sourcesTitle')}>
      <AppText>{translateText('about.catalogueSources')}</AppText>
      <AppText>{translateText('about.colourSources')}</AppText>
      <AppText>{translateText('about.articleSources')}</AppText>
    </Section>
    <Section title={translateText('about.independenceTitle')}>
      <AppText>{translateText('about.independence')}</AppText>
    </Section>
  </ScrollScreen>
)

export default AboutScreen
