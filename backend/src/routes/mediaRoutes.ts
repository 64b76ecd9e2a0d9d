import { Router } from 'express'
import * as mediaController from '../controllers/mediaController'
import { identifyMember } from '../middlewares/authentication'

const router = Router()

router.get('/media/:storageKey/:renditionName', identifyMember, mediaController.sendRendition)

export default router
