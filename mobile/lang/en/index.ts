import { account } from './account'
import { browsing } from './browsing'
import { buyerTools } from './buyerTools'
import { confirmations } from './confirmations'
import { garage } from './garage'
import { general } from './general'
import { serviceHistory } from './serviceHistory'

export const en = { ...general, ...confirmations, ...browsing, ...account, ...garage, ...serviceHistory, ...buyerTools }
