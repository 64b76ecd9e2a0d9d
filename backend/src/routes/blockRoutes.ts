import { Router } from 'express'
import * as blockController from '../controllers/blockController'
import { requireMember } from '../middlewares/authentication'

const router = Router()

router.get('/me/blocks', requireMember, blockController.listBlockedMembers)
router.post('/me/blocks', requireMember, blockController.blockMember)
router.delete('/me/blocks/:profileId', requireMember, blockController.unblockMember)

export default router
