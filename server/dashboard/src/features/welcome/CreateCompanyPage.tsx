import type { ReactNode } from 'react';
import { IoPeopleOutline } from 'react-icons/io5';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useUser } from '../../hooks/useUser';
import { CompanyEditor } from '../company/CompanyEditor';

export function CreateCompanyPage(): ReactNode {
  const user = useUser();
  return (
    <Page
      title="Set up your company"
      subtitle="Next, you’ll issue your first authorization"
      width="medium"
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
