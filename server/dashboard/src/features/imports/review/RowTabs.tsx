import { useState, type ReactNode } from 'react';
import type { ImportRow } from '../../../api/types';
import { Card } from '../../../components/Card';
import { CountTabs } from '../../../components/CountTabs';
import { ROW_STATUS_STYLES, type RowStatus } from '../rows/rowStatuses';
import { RowTable } from '../rows/RowTable';

type Tab = RowStatus | 'all';

const TABS: Tab[] = ['all', 'valid', 'invalid', 'duplicate', 'previously_revoked'];

interface RowTabsProps {
  rows: ImportRow[];
  includesRevoked: boolean;
}

export function RowTabs({ rows, includesRevoked }: RowTabsProps): ReactNode {
  const [selectedTab, setSelectedTab] = useState<Tab>('all');

  function listRows(tab: Tab): ImportRow[] {
    return tab === 'all' ? rows : rows.filter((row) => row.row_status === tab);
  }

  const tabs = TABS.map((value) => ({
    value,
    label: value === 'all' ? 'All' : ROW_STATUS_STYLES[value].label,
    count: listRows(value).length,
  }));
  return (
    <Card p={0}>
      <CountTabs
        label="Row status"
        tabs={tabs.filter((tab) => tab.count > 0)}
        value={selectedTab}
        onChange={setSelectedTab}
      >
        <RowTable
          key={selectedTab}
          label="Rows"
          rows={listRows(selectedTab)}
          includesRevoked={includesRevoked}
        />
      </CountTabs>
    </Card>
  );
}
