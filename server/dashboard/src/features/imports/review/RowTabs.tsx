import { useState, type ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { CountTabs } from '../../../components/CountTabs';
import type { ReviewRow } from '../rows/reviewRows';
import { ROW_STATUS_STYLES } from '../rows/rowStatuses';
import { RowTable } from '../rows/RowTable';

const TABS = [
  { value: 'all', label: 'All' },
  ...Object.entries(ROW_STATUS_STYLES).map(([value, { label }]) => ({ value, label })),
];

interface RowTabsProps {
  rows: ReviewRow[];
  renderAction: (row: ReviewRow) => ReactNode;
}

export function RowTabs({ rows, renderAction }: RowTabsProps): ReactNode {
  const [chosenTab, setChosenTab] = useState('all');

  function listRows(tab: string): ReviewRow[] {
    return tab === 'all' ? rows : rows.filter((row) => row.status === tab);
  }

  const tabs = TABS.map((tab) => ({ ...tab, count: listRows(tab.value).length }));
  const selectedTab = listRows(chosenTab).length > 0 ? chosenTab : 'all';
  return (
    <Card p={0}>
      <CountTabs
        label="Row status"
        tabs={tabs.filter((tab) => tab.count > 0)}
        value={selectedTab}
        onChange={setChosenTab}
      >
        <RowTable
          key={selectedTab}
          label="Rows"
          rows={listRows(selectedTab)}
          renderAction={renderAction}
        />
      </CountTabs>
    </Card>
  );
}
