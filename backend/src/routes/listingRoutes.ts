import { Router } from 'express'
import * as listingController from '../controllers/listingController'
import { requireMember } from '../middlewares/authentication'
import { rejectSuspendedMember } from '../middlewares/authorization'

const router = Router()

router.post('/listings', requireMember, rejectSuspendedMember, listingController.createListing)
router.put('/listings/:listingId', requireMember, rejectSuspendedMember, listingController.updateListing)
router.post('/listings/:listingId/publish', requireMember, rejectSuspendedMember, listingController.publishListing)
router.post('/listings/:listingId/renew', requireMember, rejectSuspendedMember, listingController.renewListing)
router.post('/listings/:listingId/mark-sold', requireMember, listingController.markListingSold)
router.post('/listings/:listingId/withdraw', requireMember, listingController.withdrawListing)

export default router
