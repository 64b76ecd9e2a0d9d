import { reportSchema } from '..'
import { listMessages } from './schemaErrors'

describe('reportSchema', () => {
  it.each([
    [0, ['Tell the editors what is wrong.']],
    [1, []],
    [500, []],
    [501, ['Use 500 characters or fewer.']],
  ])('for a reason of %d characters gives the errors %j', (length, expected) => {
    expect(listMessages(reportSchema, { reason: 'a'.repeat(length) })).toEqual(expected)
  })
})
