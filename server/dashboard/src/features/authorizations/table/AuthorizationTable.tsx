import type { ReactNode } from 'react';
import type { Authorization } from '../../../api/types';
import { DataTable } from '../../../components/DataTable';
import { SelectionCheckbox } from '../selection/SelectionCheckbox';
import type { Selection } from '../selection/useSelection';
import { AuthorizationRow } from './AuthorizationRow';
import classes from './AuthorizationTable.module.css';
import { SortableHeader } from './SortableHeader';

interface AuthorizationTableProps {
  authorizations: Authorization[];
  selection: Selection;
  /** Dims and disables rows that are about to be replaced. */
  isStale: boolean;
}

export function AuthorizationTable({
  authorizations,
  selection,
  isStale,
}: AuthorizationTableProps): ReactNode {
  return (
    <DataTable label="Authorizations">
      <thead>
        <tr>
          <th className={classes.selectionColumn} aria-label="Selection" inert={isStale}>
            <SelectionCheckbox
              label="Select this page"
              authorizations={authorizations}
              selection={selection}
            />
          </th>
          <SortableHeader field="rep_name">Representative</SortableHeader>
          <th className={classes.roleColumn}>Role</th>
          <th className={classes.statusColumn}>Status</th>
          <th className={classes.idColumn}>ID</th>
          <SortableHeader field="issued_at" className={classes.issuedColumn}>
            Issued
          </SortableHeader>
          <SortableHeader field="expires_at" className={classes.expiresColumn}>
            Expires
          </SortableHeader>
        </tr>
      </thead>
      <tbody inert={isStale}>
        {authorizations.map((authorization) => (
          <AuthorizationRow
            key={authorization.id}
            authorization={authorization}
            selection={selection}
          />
        ))}
      </tbody>
    </DataTable>
  );
}
