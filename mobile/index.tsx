import { registerRootComponent } from 'expo'
import type { ReactElement } from 'react'
import App from './App'
import SponsorBanner from './components/adverts/SponsorBanner'
import { deviceGateways } from './gateways/deviceGateways'
import { pollingPushGateway } from './gateways/pushGateway'
import { deleteExportedFiles } from './gateways/sharingGateway'
import type { Gateways } from './gateways/types'
import { ignoreError } from './utils/errors'

const gateways: Gateways = { ...deviceGateways, push: pollingPushGateway, AdBanner: SponsorBanner }

const ProductionApp = (): ReactElement => <App gateways={gateways} />

registerRootComponent(ProductionApp)
deleteExportedFiles().catch(ignoreError)
