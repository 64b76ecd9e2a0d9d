import App from '@teledial/mobile/App'
import { deviceGateways } from '@teledial/mobile/gateways/deviceGateways'
import type { Gateways } from '@teledial/mobile/gateways/types'
import { registerRootComponent } from 'expo'
import { randomUUID } from 'expo-crypto'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import { browserGateways } from './browser/browserGateways'
import FakeAdBanner from './FakeAdBanner'
import { createFakePushGateway } from './fakePushGateway'

const gateways: Gateways = {
  ...(Platform.OS === 'web' ? browserGateways : deviceGateways),
  push: createFakePushGateway(`dev-${randomUUID()}`),
  AdBanner: FakeAdBanner,
}

const DevApp = (): ReactElement => <App gateways={gateways} />

registerRootComponent(DevApp)
