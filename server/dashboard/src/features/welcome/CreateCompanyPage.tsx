import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoArrowBack, IoPeopleOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useUser } from '../../hooks/useUser';
import { CompanyEditor } from '../company/CompanyEditor';
import { useReceivedInvitations } from './invitationService';
import { useAccessLoss } from './useAccessLoss';

export function CreateCompanyPage(): ReactNode {
  const user = useUser();
  const { data: invitations = [] } = useReceivedInvitations();
  const { data: accessLoss } = useAccessLoss();
  const canGoBack = invitations.length > 0 || Boolean(accessLoss);

  return (
    <Page
      title="Set up your company"
      subtitle="Next, you’ll issue your first authorization"
      width="medium"
      actions={
        canGoBack && (
          <Button component={Link} to="/welcome" variant="default" leftSection={<IoArrowBack />}>
            Back
          </Button>
        )
      }
    >
      <CompanyEditor company={null}>
        <Notice icon={IoPeopleOutline}>
          Is your company already on Sentby? Ask one of its admins to invite {user?.email}. To get a
          card of your own, use the Sentby app instead.
        </Notice>
      </CompanyEditor>
    </Page>
  );
}
