import type { ReactElement } from 'react'
import AppText from '../common/AppText'
import Section from '../common/Section'

interface TextSectionProps {
  title: string
  text: string | undefined
}

/** A member's own text under a heading, or nothing when there is none. */
const TextSection = ({ title, text }: TextSectionProps): ReactElement | null =>
  text ? (
    <Section title={title}>
      <AppText selectable>{text}</AppText>
    </Section>
  ) : null

export default TextSection
