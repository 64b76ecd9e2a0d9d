import Constants from 'expo-constants'
import type { ReactElement } from 'react'
import AppLogo from '../components/account/AppLogo'
import AppText from '../components/common/AppText'
import Caption from '../components/common/Caption'
import Card from '../components/common/Card'
import Column from '../components/common/Column'
import Row from '../components/common/Row'
import Section from '../components/common/Section'
import ScrollScreen from '../components/layout/ScrollScreen'
import { translateText } from '../lang/i18n'

/** The app's version, data sources and trade mark statement. */
const AboutScreen = (): ReactElement => (
  <ScrollScreen>
    <Card>
      <Row gap="lg">
        <AppLogo />
        <Column isFlexible>
          <AppText variant="title">{translateText('about.name')}</AppText>
          <Caption>{translateText('about.version', { version: Constants.expoConfig?.version ?? '' })}</Caption>
        </Column>
      </Row>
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
