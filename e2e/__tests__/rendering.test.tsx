import { screen } from '@testing-library/react-native'
import { Profiler } from 'react'
import { launchApp } from '../support/app'
import { createCar, createNumberedCars } from '../support/factories'
import { launchAtCarAction, launchAtTab, startViewing } from '../support/flows'
import { enterText, pressButton, scrollToText } from '../support/interactions'

// Every row and field has an AppText, so profiling that component shows which of them render.
const onRender = jest.fn()

jest.doMock('@teledial/mobile/components/common/AppText', () => {
  const AppText = jest.requireActual('@teledial/mobile/components/common/AppText').default
  const ProfiledText = (props) => (
    <Profiler id={String(props.children)} onRender={onRender}>
      <AppText {...props} />
    </Profiler>
  )
  return ProfiledText
})

/** Runs `action` and lists the texts that rendered during it. */
const listRenderedTexts = async (action) => {
  onRender.mockClear()
  await action()
  return onRender.mock.calls.map(([text]) => text)
}

describe('typing', () => {
  it.each([
    ['Models', 'Search models', 'gt', '928 GT'],
    ['Articles', 'Search articles', 'story 1977', 'The 928 story, 1977 to 1995'],
  ])('in the %s search box does not render a remaining row again', async (tabName, label, searchText, rowText) => {
    await launchAtTab(tabName)
    await enterText(label, searchText.slice(0, -1))

    const renderedTexts = await listRenderedTexts(() => enterText(label, searchText))

    expect(screen.getByText(rowText)).toBeOnTheScreen()
    expect(renderedTexts).not.toContain(rowText)
  })

  it.each([
    ['car', 'Edit', 'Public notes (optional)'],
    ['listing', 'Sell', 'Price (£)'],
  ])('in the %s editor renders only that field', async (_editorName, actionLabel, fieldLabel) => {
    await launchAtCarAction(await createCar({ photoCount: 1 }), actionLabel)
    // The first change renders the whole form once, to enable its discard guard.
    await enterText(fieldLabel, '1')

    const renderedTexts = await listRenderedTexts(() => enterText(fieldLabel, '12'))

    expect(new Set(renderedTexts)).toEqual(new Set([fieldLabel]))
  })

  it('in a checklist note renders no other check', async () => {
    await launchApp()
    await startViewing('Manual')
    await pressButton('Add a note: Every warning lamp lights')

    const renderedTexts = await listRenderedTexts(() => enterText('Note: Every warning lamp lights', 'No'))

    expect(renderedTexts).toContain('Every warning lamp lights')
    expect(renderedTexts).not.toContain('The passenger footwell is dry')
  })
})

describe('loading another gallery page', () => {
  it('does not render an earlier car again', async () => {
    await createNumberedCars(21)
    await launchAtTab('Gallery')

    const renderedTexts = await listRenderedTexts(() => scrollToText('Sample colour 21'))

    expect(screen.getByText('Sample colour 1')).toBeOnTheScreen()
    expect(renderedTexts).not.toContain('Sample colour 1')
  })
})
