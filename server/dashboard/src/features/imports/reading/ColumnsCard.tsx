import { Box, Group, Text, Title } from '@mantine/core';
import { useId, type ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { DataTable } from '../../../components/DataTable';
import { formatCount } from '../../../lib/counts';
import type { SettingsProps, Sheet, StaffField } from '../types';
import { RemoveFileButton } from '../upload/RemoveFileButton';
import classes from './ColumnsCard.module.css';
import { DateOrderRow } from './DateOrderRow';
import { FieldRow } from './FieldRow';
import { OptionSelect } from './OptionSelect';

const FIELDS: StaffField[] = ['name', 'email', 'role', 'expiry', 'status', 'leaving_date'];

interface ColumnsCardProps extends SettingsProps {
  sheet: Sheet;
  onChangeSheet: (sheet: Sheet) => void;
  onRemove: () => void;
}

export function ColumnsCard({
  sheet,
  onChangeSheet,
  onRemove,
  ...settingsProps
}: ColumnsCardProps): ReactNode {
  const titleId = useId();
  const { fileName, sheets, rows, ignored_columns } = settingsProps.review;
  return (
    <Card p={0} aria-labelledby={titleId}>
      <Group p="md" pr="xs" gap="xs" wrap="nowrap" align="flex-start">
        <Box flex={1} miw={0}>
          <Title order={2} id={titleId}>
            Check the columns
          </Title>
          <Text c="dimmed">
            <bdi>{fileName}</bdi> · {formatCount(rows.length, 'row')}
          </Text>
        </Box>
        <RemoveFileButton onClick={onRemove} />
      </Group>
      <DataTable label="Columns">
        <thead className={classes.headings}>
          <tr>
            <th className={classes.fieldColumn}>Sentby needs</th>
            <th className={classes.selectColumn}>Column in your file</th>
            <th>First values</th>
          </tr>
        </thead>
        <tbody className={classes.fields}>
          {sheets.length > 1 && (
            <tr>
              <th scope="row">Sheet</th>
              <td>
                <OptionSelect
                  aria-label="Sheet"
                  data={sheets.map(({ name }) => name)}
                  value={sheet.name}
                  onChange={(event) =>
                    onChangeSheet(sheets[event.currentTarget.selectedIndex] ?? sheet)
                  }
                />
              </td>
              <td>
                <Text c="dimmed">This workbook has {formatCount(sheets.length, 'sheet')}</Text>
              </td>
            </tr>
          )}
          {FIELDS.map((field) => (
            <FieldRow key={field} field={field} {...settingsProps} />
          ))}
          <DateOrderRow {...settingsProps} />
        </tbody>
      </DataTable>
      {ignored_columns.length > 0 && (
        <Box className={classes.footer}>
          <Text size="xs" c="dimmed" lineClamp={2}>
            Not used: {ignored_columns.join(', ')}
          </Text>
        </Box>
      )}
    </Card>
  );
}
