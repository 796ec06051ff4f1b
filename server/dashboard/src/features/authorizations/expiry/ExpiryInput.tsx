import { Button, Group, Stack, Text, TextInput } from '@mantine/core';
import { useId, useState, type ReactNode } from 'react';
import { describeExpiry, getExpiryInMonths, EMPTY_EXPIRY, type ExpiryValue } from './expiry';

const PRESETS = [
  { label: 'In 1 month', monthCount: 1 },
  { label: 'In 6 months', monthCount: 6 },
  { label: 'In 1 year', monthCount: 12 },
];

/** Without a maximum, browsers accept six digits for the year. */
const MAX_DATE = '9999-12-31';

export interface ExpiryInputProps {
  label: string;
  value?: ExpiryValue;
  onChange: (value: ExpiryValue) => void;
  error?: ReactNode;
  'data-path'?: string;
}

/** A half-typed date or time reads as empty; the browser's own validation blocks that submission. */
export function ExpiryInput({
  label,
  value = EMPTY_EXPIRY,
  onChange,
  error,
  'data-path': dataPath,
}: ExpiryInputProps): ReactNode {
  const hintId = useId();
  // React cannot see a half-typed value, so only a remount removes it.
  const [inputsKey, setInputsKey] = useState(0);

  function replaceValue(newValue: ExpiryValue): void {
    setInputsKey(inputsKey + 1);
    onChange(newValue);
  }

  return (
    <Stack role="group" aria-label="Expiry" aria-describedby={hintId} gap="xs">
      <Group key={inputsKey} gap="xs" align="flex-start">
        <TextInput
          type="date"
          label={label}
          max={MAX_DATE}
          flex="3 1 10.5rem"
          value={value.date}
          error={error}
          data-path={dataPath}
          data-autofocus
          onChange={(event) => onChange({ ...value, date: event.currentTarget.value })}
        />
        <TextInput
          type="time"
          label="Time (optional)"
          flex="1 1 8.75rem"
          value={value.time}
          onChange={(event) => onChange({ ...value, time: event.currentTarget.value })}
        />
      </Group>
      <Group gap={6}>
        {PRESETS.map((preset) => (
          <Button
            key={preset.label}
            size="xs"
            px="xs"
            variant="light"
            onClick={() => replaceValue(getExpiryInMonths(preset.monthCount))}
          >
            {preset.label}
          </Button>
        ))}
        <Button size="xs" px="xs" variant="subtle" onClick={() => replaceValue(EMPTY_EXPIRY)}>
          Clear
        </Button>
      </Group>
      <Text id={hintId} size="xs" c="dimmed">
        {describeExpiry(value)}
      </Text>
    </Stack>
  );
}
