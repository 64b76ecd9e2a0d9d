import { buildViewingChecklist, type CheckResult, formatCarTitle, formatUkDate } from '@teledial/domain'
import { translateText } from '../lang/i18n'
import { getCheckEntry, type Viewing } from '../stores/viewingStore'
import { joinDetails } from './textFormat'

/** Lists the title and note of each of a viewing's checklist items that has `result`. */
export const listChecksWithResult = (viewing: Viewing, result: CheckResult): { title: string; note: string }[] =>
  buildViewingChecklist(viewing)
    .flatMap((section) => section.items)
    .map(({ id, title }) => ({ title, ...getCheckEntry(viewing, id) }))
    .filter((check) => check.result === result)

/** Formats a viewing's label, gearbox and date in one line. */
export const formatViewingDetails = ({ label, transmission, createdAt }: Viewing): string =>
  joinDetails(label, transmission && translateText(`gearbox.${transmission}`), formatUkDate(createdAt))

/** Formats a viewing as plain text to share, with its concerns first. */
export const formatViewingReport = (viewing: Viewing): string => {
  const groups = (['concern', 'pass', 'notChecked'] as const).map((result) => {
    const lines = listChecksWithResult(viewing, result).map(({ title, note }) => `- ${title}\n  ${note.trim()}`.trim())
    return lines.length > 0 && [translateText(`resultCount.${result}`, { count: lines.length }), ...lines].join('\n')
  })
  const heading = translateText('viewings.reportTitle', { carTitle: formatCarTitle(viewing) })
  return [`${heading}\n${formatViewingDetails(viewing)}`, ...groups].filter(Boolean).join('\n\n')
}
