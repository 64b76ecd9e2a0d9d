import { Router, urlencoded } from 'express'
import * as pageController from '../controllers/pageController'

const router = Router()

router.get('/privacy', pageController.createPageHandler('privacy'))
router.get('/terms', pageController.createPageHandler('terms'))
router.get('/support', pageController.createPageHandler('support'))
router.get('/delete-account', pageController.createPageHandler('deleteAccount'))
router.post('/delete-account', urlencoded({ limit: '2kb' }), pageController.sendDeletionCode)
router.post('/delete-account/confirmation', urlencoded({ limit: '2kb' }), pageController.confirmDeletion)

export default router
