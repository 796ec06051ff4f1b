import { NativeSelect, type NativeSelectProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoChevronDown } from 'react-icons/io5';
import classes from './ColumnsCard.module.css';

export function OptionSelect(props: NativeSelectProps): ReactNode {
  return (
    <NativeSelect
      radius="md"
      rightSection={<IoChevronDown size={16} />}
      classNames={{ input: classes.select }}
      {...props}
    />
  );
}
