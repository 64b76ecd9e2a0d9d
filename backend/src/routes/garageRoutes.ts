import { Router } from 'express'
import * as garageController from '../controllers/garageController'
import { requireMember } from '../middlewares/authentication'
import { rejectSuspendedMember, requireCompleteProfile } from '../middlewares/authorization'

const router = Router()

router.get('/me/cars', requireMember, garageController.listOwnCars)
router.put('/me/cars/:carId', requireMember, rejectSuspendedMember, requireCompleteProfile, garageController.saveOwnCar)
router.delete('/me/cars/:carId', requireMember, garageController.deleteOwnCar)

export default router
