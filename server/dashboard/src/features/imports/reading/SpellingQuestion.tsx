import { Anchor } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { SectionCard } from '../../../components/SectionCard';
import type { SettingsProps } from '../types';
import { Choices } from './Choices';

const INITIAL_CHOICE_COUNT = 6;

export function SpellingQuestion({ review, settings, onChange }: SettingsProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const choices = review.spellings.map(({ encoding, text }) => ({ value: encoding, label: text }));
  if (choices.length === 0) return null;

  return (
    <SectionCard
      title="Which spelling is right?"
      description="This file doesn’t say which alphabet it uses."
    >
      <Choices
        label="Spelling"
        choices={isExpanded ? choices : choices.slice(0, INITIAL_CHOICE_COUNT)}
        value={settings.encoding}
        onChange={(encoding) => onChange({ encoding })}
      />
      {choices.length > INITIAL_CHOICE_COUNT && (
        <Anchor component="button" onClick={() => setIsExpanded(!isExpanded)}>
          {isExpanded ? 'Show fewer spellings' : 'Show more spellings'}
        </Anchor>
      )}
    </SectionCard>
  );
}
