import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import iconImage from '../../assets/icon.png'
import AppText from '../common/AppText'
import Caption from '../common/Caption'
import Column from '../common/Column'
import Row from '../common/Row'

interface LogoHeadingProps {
  title: string
  subtitle?: string
}

/** A heading beside the app's icon. */
const LogoHeading = ({ title, subtitle }: LogoHeadingProps): ReactElement => (
  <Row gap="lg">
    <Image source={iconImage} style={styles.logo} />
    <Column isFlexible>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {subtitle !== undefined && <Caption>{subtitle}</Caption>}
    </Column>
  </Row>
)

const styles = StyleSheet.create({
  logo: { width: 56, height: 56, borderRadius: 13 },
})

export default LogoHeading
