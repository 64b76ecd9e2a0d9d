import type { SharingGateway } from '@teledial/mobile/gateways/sharingGateway'

const downloadFile = async (fileName: string, content: string): Promise<void> => {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([content]))
  link.download = fileName
  link.click()
}

/** Downloads what the phone would share. A PDF is downloaded as the HTML that the phone would print. */
export const browserSharingGateway: SharingGateway = {
  shareText: (text) => downloadFile('shared.txt', text),
  shareJson: downloadFile,
  sharePdf: (fileName, html) => downloadFile(`${fileName}.html`, html),
}
