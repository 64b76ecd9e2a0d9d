import { readFileSync } from 'node:fs'
import path from 'node:path'
import type { Request, Response } from 'express'
import Handlebars from 'handlebars'
import { VIEWS_DIRECTORY } from '../paths'
import { getContext } from './request'

const compileView = (name: string): Handlebars.TemplateDelegate =>
  Handlebars.compile(readFileSync(path.join(VIEWS_DIRECTORY, `${name}.hbs`), 'utf8'))

const PARTIALS = { layout: compileView('layout') }

const VIEWS = {
  privacy: compileView('privacy'),
  terms: compileView('terms'),
  support: compileView('support'),
  deleteAccount: compileView('deleteAccount'),
  confirmDeletion: compileView('confirmDeletion'),
  accountDeleted: compileView('accountDeleted'),
}
export type ViewName = keyof typeof VIEWS

/** Sends the HTML page `viewName`. Handlebars escapes every one of `values`. */
export const sendPage = (req: Request, res: Response, viewName: ViewName, values: object = {}): void => {
  const supportEmail = getContext(req).config.SUPPORT_EMAIL
  res.type('html').send(VIEWS[viewName]({ ...values, supportEmail }, { partials: PARTIALS }))
}
