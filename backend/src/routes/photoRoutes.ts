import { Router } from 'express'
import * as photoController from '../controllers/photoController'
import { requireMember } from '../middlewares/authentication'
import { rejectSuspendedMember } from '../middlewares/authorization'
import { parsePhotoUpload } from '../middlewares/parsePhotoUpload'

const router = Router()

router.post('/photos', requireMember, rejectSuspendedMember, parsePhotoUpload, photoController.uploadPhoto)

export default router
