import { openBrowserAsync } from 'expo-web-browser'
import { Linking } from 'react-native'
import { openLink } from '../../utils/links'
import { showErrorToast } from '../../utils/toasts'

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }))
jest.mock('../../utils/toasts', () => ({ showErrorToast: jest.fn() }))

beforeEach(() => jest.clearAllMocks())

it.each(['javascript:alert(1)', 'file:///sample.txt', 'intent://sample', 'about:///blank#top'])(
  'ignores %s',
  async (url) => {
    await openLink(url)

    expect(openBrowserAsync).not.toHaveBeenCalled()
    expect(Linking.openURL).not.toHaveBeenCalled()
  },
)

it('shows a toast when no app can open the link', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'))

  await openLink('tel:+447700900123')

  expect(showErrorToast).toHaveBeenCalledWith('This phone has no app that can open that.')
})
