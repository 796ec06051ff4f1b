import { Tabs } from '@mantine/core';
import type { ReactNode } from 'react';
import { formatNumber } from '../lib/counts';
import classes from './CountTabs.module.css';

interface CountTabsProps<Value extends string> {
  label: string;
  tabs: { value: Value; label: string; count: number | undefined }[];
  value: Value;
  onChange: (value: Value) => void;
  /** The panel, which stays mounted from tab to tab. */
  children: ReactNode;
}

export function CountTabs<Value extends string>({
  label,
  tabs,
  value,
  onChange,
  children,
}: CountTabsProps<Value>): ReactNode {
  function selectTab(tabValue: string | null): void {
    const selectedTab = tabs.find((tab) => tab.value === tabValue);
    if (selectedTab) onChange(selectedTab.value);
  }

  return (
    <Tabs variant="none" value={value} onChange={selectTab}>
      <Tabs.List aria-label={label} className={classes.list}>
        {tabs.map((tab) => (
          <Tabs.Tab key={tab.value} value={tab.value} className={classes.tab}>
            {tab.label}{' '}
            <span className={classes.count}>
              {tab.count !== undefined && formatNumber(tab.count)}
            </span>
          </Tabs.Tab>
        ))}
      </Tabs.List>
      <Tabs.Panel value={value}>{children}</Tabs.Panel>
    </Tabs>
  );
}
