import { CloseButton, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { useRef, useState, type ReactNode } from 'react';
import { IoSearchOutline } from 'react-icons/io5';

const DEBOUNCE_MS = 200;
const MAX_SEARCH_LENGTH = 254;

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ value, onChange }: SearchFieldProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  const reportChange = useDebouncedCallback(onChange, DEBOUNCE_MS);
  // Buffers input until `value` equals it. After that, navigation updates the field too.
  const [draft, setDraft] = useState<string>();
  if (draft === value) setDraft(undefined);
  const text = draft ?? value;

  function changeText(nextText: string): void {
    setDraft(nextText);
    reportChange(nextText);
  }

  function clearText(): void {
    changeText('');
    inputRef.current?.focus();
  }

  return (
    <TextInput
      ref={inputRef}
      role="searchbox"
      aria-label="Search by name, email, role or ID"
      placeholder="Name, email, role or ID"
      enterKeyHint="search"
      autoComplete="off"
      spellCheck={false}
      maxLength={MAX_SEARCH_LENGTH}
      flex={1}
      leftSection={<IoSearchOutline />}
      rightSection={
        text && <CloseButton aria-label="Clear search" radius="xl" onClick={clearText} />
      }
      value={text}
      onChange={(event) => changeText(event.currentTarget.value)}
      onBlur={() => reportChange.flush()}
    />
  );
}
