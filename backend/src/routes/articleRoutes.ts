import { Router } from 'express'
import * as articleController from '../controllers/articleController'

const router = Router()

router.get('/articles', articleController.listArticles)
router.get('/articles/:articleId', articleController.getArticle)

export default router
