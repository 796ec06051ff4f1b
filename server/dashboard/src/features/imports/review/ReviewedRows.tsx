import type { ReactNode } from 'react';
import type { ReviewRow } from '../rows/reviewRows';
import type { SettingsProps } from '../types';
import { RevokedNotice } from './RevokedNotice';
import { RowAction } from './RowAction';
import { RowTabs } from './RowTabs';

interface ReviewedRowsProps extends SettingsProps {
  rows: ReviewRow[];
  /** A set from `useSet`: the authorizations that stay beside their person's new role. */
  keptIds: Set<string>;
}

/** The rows, with the controls that include a skipped one. */
export function ReviewedRows({ rows, keptIds, settings, onChange }: ReviewedRowsProps): ReactNode {
  const includedRowNumbers = new Set(settings.includedRowNumbers);
  const revokedRows = rows.filter((row) => row.exclusion_reason === 'revoked');

  function setIncluded(changedRows: ReviewRow[], isIncluded: boolean): void {
    const rowNumbers = new Set(includedRowNumbers);
    for (const { row_number } of changedRows) {
      if (isIncluded) rowNumbers.add(row_number);
      else rowNumbers.delete(row_number);
    }
    onChange({ includedRowNumbers: [...rowNumbers] });
  }

  function renderAction(row: ReviewRow): ReactNode {
    const replacedId = row.change?.new_values.role && row.change.authorization.id;
    return (
      <>
        {row.exclusion_reason && (
          <RowAction
            row={row}
            label="Include anyway"
            isChecked={includedRowNumbers.has(row.row_number)}
            onChange={(isIncluded) => setIncluded([row], isIncluded)}
          />
        )}
        {replacedId && (
          <RowAction
            row={row}
            label="Issue as a second role"
            isChecked={keptIds.has(replacedId)}
            onChange={(isKept) => (isKept ? keptIds.add(replacedId) : keptIds.delete(replacedId))}
          />
        )}
      </>
    );
  }

  return (
    <>
      {revokedRows.length > 0 && (
        <RevokedNotice
          rowCount={revokedRows.length}
          isIncluded={revokedRows.every((row) => includedRowNumbers.has(row.row_number))}
          onChange={(isIncluded) => setIncluded(revokedRows, isIncluded)}
        />
      )}
      <RowTabs rows={rows} renderAction={renderAction} />
    </>
  );
}
