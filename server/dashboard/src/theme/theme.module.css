.button {
  --button-height-sm: var(--control-height);
  --button-padding-x-sm: 1.375rem;
  --button-height-xs: 2rem;
  transition: background-color 120ms;

  @media (pointer: coarse) {
    --button-height-xs: 2.75rem;
  }
}

.inputWrapper {
  --input-height-sm: var(--control-height);
  --input-padding: 1.125rem;
  --input-radius: var(--mantine-radius-xl);

  &:not([data-error]) {
    --input-bd: var(--color-input-border);
  }

  &[data-multiline] {
    --input-padding-y-sm: 0.75rem;
    --input-radius: var(--mantine-radius-lg);
  }
}

.input {
  text-overflow: ellipsis;

  &:focus-within {
    box-shadow: 0 0 0 1px var(--input-bd);
  }

  /* Mantine turns an invalid field's placeholder red, like an invalid value. */
  &::placeholder {
    color: var(--mantine-color-placeholder);
  }

  &:is([type='date'], [type='time'])[value='']:valid:not(:focus-within) {
    color: var(--color-text-secondary);

    /* WebKit draws today's date or 12:30 in an empty input, which looks like a value. */
    &::-webkit-datetime-edit {
      opacity: 0;
    }
  }

  /* Safari on iOS zooms in on a field whose text is smaller than this. */
  @media (pointer: coarse) {
    font-size: 1rem;
  }
}

.label {
  display: block;
  width: fit-content;
  line-height: 1.25rem;
  margin-bottom: 0.375rem;
  font-weight: 600;
}

.hint {
  margin-top: 0.375rem;
  font-size: var(--mantine-font-size-xs);
  line-height: 1.5;
}

.checkbox:not(:checked, :disabled, [data-indeterminate]) {
  border-color: var(--color-input-border);
}

.checkboxIcon {
  color: var(--color-on-primary);
}

.dropdown {
  box-shadow: var(--shadow-floating);
}

.option {
  padding: 0.625rem 0.875rem;

  &[data-combobox-selected] {
    color: var(--color-on-primary);
  }
}

.dropzone {
  border: 1px dashed var(--color-input-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);
  color: var(--color-text);

  &:hover,
  &[data-accept] {
    border-color: var(--color-primary);
    background: var(--color-hover);
  }

  &[data-reject] {
    border-color: var(--color-danger);
  }
}

.overlay {
  background: rgb(5 8 20 / 58%);
}

.avatarInitials {
  font-size: calc(var(--avatar-size) * 0.35);
  font-weight: 600;
}

.notification {
  background: var(--color-primary);
  border-radius: var(--mantine-radius-lg);
  box-shadow: var(--shadow-floating);
}

.notificationText {
  background: none;
  color: var(--color-on-primary);
  font-weight: 500;
  outline-color: currentcolor;
}
