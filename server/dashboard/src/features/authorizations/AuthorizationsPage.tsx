import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { IoAdd, IoCloudUploadOutline } from 'react-icons/io5';
import { Link, Outlet } from 'react-router';
import type { Authorization } from '../../api/types';
import { Page } from '../../components/Page';
import { useCompany } from '../../hooks/useCompany';
import classes from './AuthorizationsPage.module.css';
import { IssueDialog } from './issue/IssueDialog';
import { PageDialogsContext } from './pageDialogs';
import { PhotoReviewDialog } from './photos/PhotoReviewDialog';
import { AuthorizationsCard } from './table/AuthorizationsCard';
import { UnconfirmedDomainNotice } from './UnconfirmedDomainNotice';

export function AuthorizationsPage(): ReactNode {
  const company = useCompany();
  const [isIssueDialogOpen, issueDialog] = useDisclosure();
  const [previousAuthorization, setPreviousAuthorization] = useState<Authorization>();
  const [isPhotoReviewOpen, photoReview] = useDisclosure();
  const [photoQueue, setPhotoQueue] = useState<Authorization[]>([]);

  function openIssueDialog(previous?: Authorization): void {
    setPreviousAuthorization(previous);
    issueDialog.open();
  }

  function openPhotoReview(queue: Authorization[]): void {
    setPhotoQueue(queue);
    photoReview.open();
  }

  const actions = (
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
  );

  return (
    <PageDialogsContext value={{ openIssueDialog, openPhotoReview }}>
      <div className={classes.split}>
        <div className={classes.list}>
          <Page
            title="Authorizations"
            subtitle={`Everyone who can act for ${company.name}`}
            actions={!company.suspension && actions}
          >
            {!company.verified_domain && !company.suspension && (
              <UnconfirmedDomainNotice company={company} />
            )}
            <AuthorizationsCard />
          </Page>
        </div>
        <Outlet context={company} />
      </div>
      <IssueDialog
        isOpen={isIssueDialogOpen}
        previous={previousAuthorization}
        onClose={issueDialog.close}
      />
      <PhotoReviewDialog
        isOpen={isPhotoReviewOpen}
        queue={photoQueue}
        onClose={photoReview.close}
      />
    </PageDialogsContext>
  );
}
