import { registerRootComponent } from 'expo'
import type { ReactElement } from 'react'
import App from './App'
import SponsorBanner from './components/adverts/SponsorBanner'
import { deviceGateways } from './gateways/deviceGateways'
import { pollingPushGateway } from './gateways/pushGateway'
import type { Gateways } from './gateways/types'

const gateways: Gateways = { ...deviceGateways, push: pollingPushGateway, AdBanner: SponsorBanner }

const ProductionApp = (): ReactElement => <App gateways={gateways} />

registerRootComponent(ProductionApp)
