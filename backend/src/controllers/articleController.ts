import type { Request, Response } from 'express'
import { z } from 'zod'
import * as articleService from '../services/articleService'
import { getContext } from '../utils/request'

const articleParamsSchema = z.object({ articleId: z.string().regex(/^[\w-]+$/) })

/** Sends every article without its body. */
export const listArticles = async (req: Request, res: Response): Promise<void> => {
  res.json({ items: await articleService.listArticles(getContext(req)) })
}

/** Sends one article with its body. */
export const getArticle = async (req: Request, res: Response): Promise<void> => {
  const { articleId } = articleParamsSchema.parse(req.params)
  res.json(await articleService.getArticle(getContext(req), articleId))
}
