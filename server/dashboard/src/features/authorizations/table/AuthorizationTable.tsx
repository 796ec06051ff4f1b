import type { ReactNode } from 'react';
import type { Authorization } from '../../../api/types';
import { DataTable } from '../../../components/DataTable';
import { SelectionCheckbox } from '../selection/SelectionCheckbox';
import type { Selection } from '../selection/useSelection';
import { AuthorizationRow } from './AuthorizationRow';
import classes from './AuthorizationTable.module.css';

interface AuthorizationTableProps {
  authorizations: Authorization[];
  selection: Selection;
  isStale: boolean;
}

export function AuthorizationTable({
  authorizations,
  selection,
  isStale,
}: AuthorizationTableProps): ReactNode {
  return (
    <DataTable label="Authorizations" isStale={isStale}>
      <thead>
        <tr>
          <th className={classes.selectionColumn} aria-label="Selection">
            <SelectionCheckbox
              label="Select this page"
              authorizations={authorizations}
              selection={selection}
            />
          </th>
          <th>Representative</th>
          <th className={classes.roleColumn}>Role</th>
          <th className={classes.statusColumn}>Status</th>
          <th className={classes.idColumn}>ID</th>
          <th className={classes.issuedColumn}>Issued</th>
          <th className={classes.expiresColumn}>Expires</th>
        </tr>
      </thead>
      <tbody>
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
