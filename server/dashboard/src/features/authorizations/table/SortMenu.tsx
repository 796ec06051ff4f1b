import { ActionIcon, Menu } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCheckmark, IoSwapVertical } from 'react-icons/io5';
import { SORT_OPTIONS } from './sorting';
import classes from './Toolbar.module.css';
import { useTableView } from './useTableView';

export function SortMenu(): ReactNode {
  const [view, changeView] = useTableView();
  return (
    <Menu position="bottom-end" width={220} shadow="md">
      <Menu.Target>
        <ActionIcon
          aria-label="Sort"
          variant="default"
          size="var(--control-height)"
          className={classes.sortButton}
        >
          <IoSwapVertical />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {SORT_OPTIONS.map(({ label, sorting }) => (
          <Menu.Item
            key={label}
            mih={44}
            aria-current={sorting === view.sorting}
            rightSection={sorting === view.sorting && <IoCheckmark size={18} />}
            onClick={() => changeView({ sorting })}
          >
            {label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
