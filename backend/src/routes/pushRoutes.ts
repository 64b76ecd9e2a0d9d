import { Router } from 'express'
import * as pushController from '../controllers/pushController'
import { requireMember } from '../middlewares/authentication'

const router = Router()

router.put('/me/push-token', requireMember, pushController.registerPushToken)
router.get('/me/push-messages', requireMember, pushController.listPendingMessages)
router.delete('/me/push-messages/:messageId', requireMember, pushController.acknowledgeMessage)

export default router
