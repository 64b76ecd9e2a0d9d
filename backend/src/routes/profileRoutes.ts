import { Router } from 'express'
import * as profileController from '../controllers/profileController'
import { requireMember } from '../middlewares/authentication'

const router = Router()

router.get('/me', requireMember, profileController.getProfile)
router.patch('/me', requireMember, profileController.updateProfile)
router.get('/me/export', requireMember, profileController.exportMemberData)
router.post('/me/deletion', requireMember, profileController.deleteAccount)

export default router
