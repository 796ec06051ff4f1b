import { Anchor, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { setCompany } from '../../api/queryClient';
import { Notice } from '../../components/Notice';
import { findChangedFields, toCompanyValues } from './companyValues';
import classes from './ConflictNotice.module.css';
import type { VersionConflict } from './useCompanyForm';

export function ConflictNotice({ conflict }: { conflict: VersionConflict }): ReactNode {
  const { expected, actual } = conflict;
  if (!expected) {
    return (
      <Notice tone="warning" role="alert">
        <Text fw={600}>Nothing was created</Text>
        <Text>
          Since you opened this page, you’ve become an admin of <bdi>{actual.name}</bdi>. An account
          can manage only one company.{' '}
          <Anchor
            component="button"
            type="button"
            c="inherit"
            underline="always"
            onClick={() => setCompany(actual)}
          >
            Open that company
          </Anchor>
        </Text>
      </Notice>
    );
  }

  const actualValues = toCompanyValues(actual);
  return (
    <Notice tone="warning" role="alert">
      <Text fw={600}>Not saved yet: the profile changed while you were editing</Text>
      <ul className={classes.changes}>
        {findChangedFields(toCompanyValues(expected), actualValues).map((field) => (
          <li key={field}>
            The {field}{' '}
            {actualValues[field] ? (
              <>
                is now <bdi>{actualValues[field]}</bdi>
              </>
            ) : (
              'was removed'
            )}
          </li>
        ))}
      </ul>
      <Text>What you typed is still in the form. Check it, then save again.</Text>
    </Notice>
  );
}
