import { Router } from 'express'
import * as moderationController from '../controllers/moderationController'
import { requireMember } from '../middlewares/authentication'
import { rejectSuspendedMember, requireCompleteProfile, requireEditor } from '../middlewares/authorization'

const router = Router()

router.post(
  '/cars/:carId/reports',
  requireMember,
  rejectSuspendedMember,
  requireCompleteProfile,
  moderationController.reportCar,
)
router.post('/cars/:carId/hide', requireMember, requireEditor, moderationController.hideCar)
router.post('/listings/:listingId/hide', requireMember, requireEditor, moderationController.hideListing)

export default router
