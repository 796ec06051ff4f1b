import { ActionIcon } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoClose } from 'react-icons/io5';

export function RemoveFileButton({ onClick }: { onClick: () => void }): ReactNode {
  return (
    <ActionIcon aria-label="Choose another file" title="Choose another file" onClick={onClick}>
      <IoClose size={22} />
    </ActionIcon>
  );
}
