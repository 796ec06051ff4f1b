import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { IoAdd, IoCloudUploadOutline } from 'react-icons/io5';
import { Link, Outlet } from 'react-router';
import { Page } from '../../components/Page';
import { useCompany } from '../../hooks/useCompany';
import type { Representative } from './authorizationService';
import classes from './AuthorizationsPage.module.css';
import { IssueDialog } from './issue/IssueDialog';
import { AuthorizationsCard } from './table/AuthorizationsCard';
import { UnconfirmedDomainNotice } from './UnconfirmedDomainNotice';

export type OpenIssueDialog = (representative?: Representative) => void;

export function AuthorizationsPage(): ReactNode {
  const company = useCompany();
  const [isIssueDialogOpen, issueDialog] = useDisclosure();
  const [representative, setRepresentative] = useState<Representative>();

  function openIssueDialog(initialRepresentative?: Representative): void {
    setRepresentative(initialRepresentative);
    issueDialog.open();
  }

  return (
    <div className={classes.split}>
      <div className={classes.list}>
        <Page
          title="Authorizations"
          subtitle={`Everyone who can act for ${company.name}`}
          actions={
            <>
              <Button
                component={Link}
                to="/authorizations/import"
                variant="default"
                leftSection={<IoCloudUploadOutline />}
              >
                Import
              </Button>
              <Button leftSection={<IoAdd />} onClick={() => openIssueDialog()}>
                Issue authorization
              </Button>
            </>
          }
        >
          {!company.verified_domain && <UnconfirmedDomainNotice company={company} />}
          <AuthorizationsCard onIssue={() => openIssueDialog()} />
        </Page>
      </div>
      <Outlet context={openIssueDialog satisfies OpenIssueDialog} />
      <IssueDialog
        isOpen={isIssueDialogOpen}
        representative={representative}
        onClose={issueDialog.close}
      />
    </div>
  );
}
