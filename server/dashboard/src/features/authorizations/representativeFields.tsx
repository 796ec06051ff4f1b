import {
  Autocomplete,
  TextInput,
  type AutocompleteProps,
  type TextInputProps,
} from '@mantine/core';
import type { ReactNode } from 'react';
import { IoBriefcaseOutline, IoPersonOutline } from 'react-icons/io5';
import { useRoles } from './queries';

export function NameField(props: TextInputProps): ReactNode {
  return (
    <TextInput
      label="Full name"
      description="As on their photo ID. People who check will see this name."
      autoComplete="off"
      leftSection={<IoPersonOutline />}
      {...props}
    />
  );
}

export function RoleField(props: AutocompleteProps): ReactNode {
  const roles = useRoles();
  return (
    <Autocomplete
      label="Role"
      data={roles}
      limit={4}
      leftSection={<IoBriefcaseOutline />}
      {...props}
    />
  );
}
