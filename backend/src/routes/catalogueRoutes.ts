import { Router } from 'express'
import * as catalogueController from '../controllers/catalogueController'

const router = Router()

router.get('/models', catalogueController.listModels)

export default router
