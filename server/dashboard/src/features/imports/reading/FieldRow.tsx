import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { SettingsProps, StaffField } from '../types';
import { formatColumns } from './columnNames';
import { DefaultRoleField } from './DefaultRoleField';
import { OptionSelect } from './OptionSelect';

interface FieldWording {
  label: string;
  /** The option for no column. */
  emptyOption: string;
  /** Replaces the first values when there is no column. */
  emptyNote?: string;
  /** Heads the options that add a second column, for a field that can have one. */
  secondColumnLabel?: string;
}

const FIELD_WORDING: Record<StaffField, FieldWording> = {
  name: { label: 'Name', emptyOption: 'Choose a column', secondColumnLabel: 'With a last name' },
  email: { label: 'Email', emptyOption: 'Choose a column' },
  role: { label: 'Role', emptyOption: 'One role for everyone' },
  expiry: { label: 'Expiry', emptyOption: 'None', emptyNote: 'No end date' },
  status: {
    label: 'Status',
    emptyOption: 'None',
    emptyNote: 'Everyone is current',
    secondColumnLabel: 'With a second status',
  },
  leaving_date: { label: 'Leaving date', emptyOption: 'None', emptyNote: 'Optional' },
};

interface FieldRowProps extends SettingsProps {
  field: StaffField;
}

export function FieldRow({ field, review, settings, onChange }: FieldRowProps): ReactNode {
  const { label, emptyOption, emptyNote, secondColumnLabel } = FIELD_WORDING[field];
  const { columns, fallback_columns, first_values } = review.fields[field];
  const chosenColumns = settings.columnMapping?.[field] ?? columns;
  const [firstColumn] = chosenColumns;
  const allColumns = review.columns.map(({ index }) => index);

  function renderOption(indexes: number[]): ReactNode {
    return (
      <option key={indexes.join()} value={indexes.join()}>
        {formatColumns(review, indexes)}
      </option>
    );
  }

  function chooseColumns(value: string): void {
    const indexes = value ? value.split(',').map(Number) : [];
    onChange({
      columnMapping: { ...settings.columnMapping, [field]: indexes },
      // An answer about the previous column does not hold for this one.
      ...(field === 'role' && { defaultRole: undefined }),
      ...((field === 'expiry' || field === 'leaving_date') && { dateOrder: undefined }),
    });
  }

  return (
    <tr>
      <th scope="row">{label}</th>
      <td>
        <OptionSelect
          aria-label={`${label} column`}
          value={chosenColumns.join()}
          error={review.missing_fields.includes(field)}
          onChange={(event) => chooseColumns(event.currentTarget.value)}
        >
          <option value="">{emptyOption}</option>
          {chosenColumns.length > 2 && renderOption(chosenColumns)}
          {allColumns.map((index) => renderOption([index]))}
          {secondColumnLabel && firstColumn !== undefined && (
            <optgroup label={secondColumnLabel}>
              {allColumns
                .filter((index) => index !== firstColumn)
                .map((index) => renderOption([firstColumn, index]))}
            </optgroup>
          )}
        </OptionSelect>
      </td>
      <td>
        {field === 'role' && chosenColumns.length === 0 ? (
          <DefaultRoleField
            key={review.sheet.name}
            role={settings.defaultRole ?? ''}
            onChange={(defaultRole) => onChange({ defaultRole })}
          />
        ) : (
          <Text c="dimmed" lineClamp={2}>
            {columns.length > 0 ? first_values.join(', ') || 'Empty' : emptyNote}
          </Text>
        )}
        {fallback_columns.length > 0 && (
          <Text size="xs">If empty: {formatColumns(review, fallback_columns)}</Text>
        )}
        {field === 'name' && columns.length === 1 && !first_values.join('').includes(' ') && (
          <Text size="xs">Only first names? Open the list again to add the last name.</Text>
        )}
      </td>
    </tr>
  );
}
