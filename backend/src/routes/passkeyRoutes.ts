import { Router } from 'express'
import * as passkeyController from '../controllers/passkeyController'
import { requireMember } from '../middlewares/authentication'

const router = Router()

router.post('/auth/passkey-challenges', passkeyController.createSignInOptions)
router.post('/auth/passkey-sessions', passkeyController.signInWithPasskey)
router.post('/me/passkey-challenges', requireMember, passkeyController.createRegistrationOptions)
router.post('/me/passkeys', requireMember, passkeyController.registerPasskey)
router.get('/me/passkeys', requireMember, passkeyController.listPasskeys)
router.delete('/me/passkeys/:passkeyId', requireMember, passkeyController.deletePasskey)

export default router
