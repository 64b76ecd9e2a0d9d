import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import wheelImage from '../../assets/splash-icon.png'

/** The Teledial wheel. */
const AppLogo = (): ReactElement => <Image source={wheelImage} style={styles.logo} />

const styles = StyleSheet.create({
  logo: { width: 60, height: 60 },
})

export default AppLogo
