import { Router } from 'express'
import * as advertController from '../controllers/advertController'

const router = Router()

router.get('/adverts', advertController.listAdverts)

export default router
