import { Router } from 'express'
import * as healthController from '../controllers/healthController'

const router = Router()

router.get('/health', healthController.checkHealth)

export default router
