import { Directory, File, Paths } from 'expo-file-system'
import * as Print from 'expo-print'
import * as Sharing from 'expo-sharing'
import { Share } from 'react-native'

export interface SharingGateway {
  shareText: (text: string) => Promise<void>
  shareJson: (fileName: string, json: string) => Promise<void>
  sharePdf: (fileName: string, html: string) => Promise<void>
}

const A4_PAGE_POINTS = { width: 595, height: 842 }
// Android takes its margins from the HTML's @page rule instead.
const IOS_MARGIN_POINTS = { top: 42, right: 42, bottom: 42, left: 42 }

const getExportDirectory = (): Directory => new Directory(Paths.cache, 'exports')

const prepareExportFile = (fileName: string): File => {
  const directory = getExportDirectory()
  directory.create({ idempotent: true })
  return new File(directory, fileName)
}

/**
 * Deletes the files of earlier shares, which hold personal data. It runs at launch and not after each share, because
 * on Android the receiving app can still be reading the file when `shareAsync` resolves.
 */
export const deleteExportedFiles = async (): Promise<void> => {
  const directory = getExportDirectory()
  if (directory.exists) {
    directory.delete()
  }
}

export const nativeSharingGateway: SharingGateway = {
  shareText: async (text) => {
    await Share.share({ message: text })
  },

  shareJson: async (fileName, json) => {
    const file = prepareExportFile(fileName)
    file.write(json)
    await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' })
  },

  sharePdf: async (fileName, html) => {
    const { uri } = await Print.printToFileAsync({ html, ...A4_PAGE_POINTS, margins: IOS_MARGIN_POINTS })
    const file = prepareExportFile(fileName)
    await new File(uri).move(file, { overwrite: true })
    await Sharing.shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' })
  },
}
