import { Router } from 'express'
import * as serviceRecordController from '../controllers/serviceRecordController'
import { requireMember } from '../middlewares/authentication'

const router = Router()

router.get('/me/cars/:carId/service-records', requireMember, serviceRecordController.listServiceRecords)
router.put('/me/cars/:carId/service-records/:recordId', requireMember, serviceRecordController.saveServiceRecord)
router.delete('/me/cars/:carId/service-records/:recordId', requireMember, serviceRecordController.deleteServiceRecord)

export default router
