import { Text } from '@mantine/core';
import { useId, type ReactNode } from 'react';
import classes from './Choices.module.css';

interface ChoicesProps<Value extends string> {
  label: string;
  choices: { value: Value; label: string; note?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function Choices<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoicesProps<Value>): ReactNode {
  const name = useId();
  return (
    <div role="radiogroup" aria-label={label} className={classes.choices}>
      {choices.map((choice) => (
        <label key={choice.value} className={classes.choice}>
          <input
            type="radio"
            name={name}
            checked={choice.value === value}
            onChange={() => onChange(choice.value)}
          />
          <Text span size="md" fw={500} flex={1}>
            <bdi>{choice.label}</bdi>
          </Text>
          {choice.note && (
            <Text span c="dimmed" flex="none">
              {choice.note}
            </Text>
          )}
        </label>
      ))}
    </div>
  );
}
