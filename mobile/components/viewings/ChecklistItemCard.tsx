import { type CheckResult, MAX_NOTES_LENGTH } from '@teledial/domain'
import { memo, type ReactElement, useState } from 'react'
import { translateText } from '../../lang/i18n'
import { type CheckEntry, updateCheckEntry } from '../../stores/viewingStore'
import AppText from '../common/AppText'
import Caption from '../common/Caption'
import Card from '../common/Card'
import Column from '../common/Column'
import IconButton from '../common/IconButton'
import Row from '../common/Row'
import OutlinedInput from '../forms/OutlinedInput'
import SegmentedControl, { type Segment } from '../forms/SegmentedControl'

const RESULT_SEGMENTS: Segment<CheckResult>[] = [
  { value: 'pass', label: translateText('checkResult.pass'), selectedColors: { fill: 'success', text: 'surface' } },
  {
    value: 'concern',
    label: translateText('checkResult.concern'),
    selectedColors: { fill: 'warning', text: 'onWarning' },
  },
  {
    value: 'notChecked',
    label: translateText('checkResult.notChecked'),
    selectedColors: { fill: 'textSecondary', text: 'surface' },
  },
]

interface ChecklistItemCardProps {
  viewingId: string
  itemId: string
  title: string
  reason: string
  entry: CheckEntry
}

/** One check with its result and note, each saved as it changes. */
const ChecklistItemCard = ({ viewingId, itemId, title, reason, entry }: ChecklistItemCardProps): ReactElement => {
  const [isNoteOpen, setIsNoteOpen] = useState(entry.note !== '')

  return (
    <Card>
      <Column>
        <Row isJustified>
          <AppText variant="strong">{title}</AppText>
          {!isNoteOpen && (
            <IconButton
              icon="note-plus-outline"
              label={translateText('viewings.addNote', { title })}
              onPress={() => setIsNoteOpen(true)}
            />
          )}
        </Row>
        <Caption>{reason}</Caption>
      </Column>
      <SegmentedControl
        label={title}
        segments={RESULT_SEGMENTS}
        value={entry.result}
        onChange={(result) => updateCheckEntry(viewingId, itemId, { result })}
      />
      {isNoteOpen && (
        <OutlinedInput
          aria-label={translateText('viewings.noteFor', { title })}
          placeholder={translateText('viewings.notePlaceholder')}
          value={entry.note}
          onChangeText={(note) => updateCheckEntry(viewingId, itemId, { note })}
          autoFocus={entry.note === ''}
          maxLength={MAX_NOTES_LENGTH}
          multiline
        />
      )}
    </Card>
  )
}

export default memo(ChecklistItemCard)
