import type { Request, Response } from 'express'
import { getContext } from '../utils/request'

/** Sends the file that lets the iOS app use this domain's passkeys. */
export const sendAppleAssociation = (req: Request, res: Response): void => {
  const { IOS_APP_ID } = getContext(req).config
  res.json({ webcredentials: { apps: IOS_APP_ID ? [IOS_APP_ID] : [] } })
}

/** Sends the file that lets the Android app use this domain's passkeys. */
export const sendAndroidAssetLinks = (req: Request, res: Response): void => {
  const { ANDROID_PACKAGE_NAME, ANDROID_CERT_FINGERPRINTS } = getContext(req).config
  const statement = {
    relation: ['delegate_permission/common.get_login_creds', 'delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: ANDROID_PACKAGE_NAME,
      sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
    },
  }
  res.json(ANDROID_PACKAGE_NAME ? [statement] : [])
}
