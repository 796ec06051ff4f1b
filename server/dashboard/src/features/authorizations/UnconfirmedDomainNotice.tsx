import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoShieldCheckmarkOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import type { Company } from '../../api/types';
import { Notice } from '../../components/Notice';

export function UnconfirmedDomainNotice({ company }: { company: Company }): ReactNode {
  return (
    <Notice icon={IoShieldCheckmarkOutline}>
      Until your website is confirmed, people who check see a warning.{' '}
      <Anchor component={Link} to="/company" underline="always">
        {company.logo_url ? 'Confirm your website' : 'Add your logo and confirm your website'}
      </Anchor>
    </Notice>
  );
}
