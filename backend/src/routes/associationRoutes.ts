import { Router } from 'express'
import * as associationController from '../controllers/associationController'

const router = Router()

router.get('/.well-known/apple-app-site-association', associationController.sendAppleAssociation)
router.get('/.well-known/assetlinks.json', associationController.sendAndroidAssetLinks)

export default router
