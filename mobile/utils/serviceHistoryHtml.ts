import { formatNumber, formatPence, formatUkDate, type ServiceRecord } from '@teledial/domain'
import escapeHtml from 'escape-html'
import { LIGHT_COLORS } from '../config/theme.config'
import { translateText } from '../lang/i18n'
import type { CarDescription } from './carFormat'
import { formatWorkTypes } from './serviceRecordFormat'

const STYLE_SHEET = `
  @page { size: A4; margin: 15mm; }
  body { margin: 0; font: 10.5pt/1.4 -apple-system, Roboto, sans-serif; color: ${LIGHT_COLORS.text}; }
  h1 { margin: 0; font-size: 20pt; color: ${LIGHT_COLORS.primary}; }
  p { margin: 2pt 0; color: ${LIGHT_COLORS.textSecondary}; white-space: pre-wrap; overflow-wrap: anywhere; }
  table { width: 100%; margin: 14pt 0; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 6pt 14pt 6pt 0; border-bottom: 1px solid ${LIGHT_COLORS.border}; }
  th, td { text-align: left; vertical-align: top; white-space: nowrap; }
  thead th { border-bottom: 2px solid ${LIGHT_COLORS.primary}; }
  td:nth-child(3) { width: 100%; white-space: normal; }
  tr > :nth-child(2), tr > :nth-child(4) { text-align: right; }
  tr > :last-child { padding-right: 0; }`

const buildElement = (tagName: string, text: string): string => `<${tagName}>${escapeHtml(text)}</${tagName}>`

const buildTextCells = (tagName: 'th' | 'td', texts: string[]): string[] =>
  texts.map((text) => buildElement(tagName, text))

const buildRecordCells = (record: ServiceRecord): string[] => {
  const details = [record.garageName, record.notes].map((text) => (text ? buildElement('p', text) : ''))
  return [
    buildElement('td', formatUkDate(record.serviceDate)),
    buildElement('td', record.mileage === null ? '' : formatNumber(record.mileage)),
    `<td>${buildElement('strong', formatWorkTypes(record.workTypes))}${details.join('')}</td>`,
    buildElement('td', record.costPence === null ? '' : formatPence(record.costPence)),
  ]
}

/** Builds the printable service history. It takes only a car's public description, which has no chassis number. */
export const buildServiceHistoryHtml = (
  { title, summary }: CarDescription,
  records: ServiceRecord[],
  { includesCosts }: { includesCosts: boolean },
): string => {
  // The cost is the last cell of each row.
  const buildRow = (cells: string[]): string => `<tr>${(includesCosts ? cells : cells.slice(0, -1)).join('')}</tr>`

  const headings = (['date', 'mileage', 'work', 'cost'] as const).map((column) => translateText(`historyPdf.${column}`))
  const totalPence = records.reduce((total, { costPence }) => total + (costPence ?? 0), 0)
  const totalRow = buildRow(buildTextCells('th', [translateText('historyPdf.total'), '', '', formatPence(totalPence)]))
  const heading = translateText('historyPdf.title', { carTitle: title })

  return `<!doctype html>
    <html lang="en-GB">
      <head><meta charset="utf-8">${buildElement('title', heading)}<style>${STYLE_SHEET}</style></head>
      <body>
        ${buildElement('h1', heading)}
        ${buildElement('p', summary)}
        <table>
          <thead>${buildRow(buildTextCells('th', headings))}</thead>
          <tbody>${records.map(buildRecordCells).map(buildRow).join('')}${includesCosts ? totalRow : ''}</tbody>
        </table>
        ${buildElement('p', translateText('historyPdf.footer', { date: formatUkDate(new Date()) }))}
      </body>
    </html>`
}
