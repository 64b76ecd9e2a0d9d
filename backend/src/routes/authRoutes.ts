import { Router } from 'express'
import * as authController from '../controllers/authController'
import { requireMember } from '../middlewares/authentication'

const router = Router()

router.post('/auth/codes', authController.sendCode)
router.post('/auth/sessions', authController.signInWithCode)
router.delete('/auth/sessions/current', requireMember, authController.deleteCurrentSession)

export default router
