import { Router } from 'express'
import * as galleryController from '../controllers/galleryController'
import { identifyMember } from '../middlewares/authentication'

const router = Router()

router.get('/cars', identifyMember, galleryController.getGalleryPage)
router.get('/cars/:carId', identifyMember, galleryController.getCarDetail)

export default router
