import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import {
  IoBusiness,
  IoBusinessOutline,
  IoIdCard,
  IoIdCardOutline,
  IoPeople,
  IoPeopleOutline,
  IoPersonCircle,
  IoPersonCircleOutline,
} from 'react-icons/io5';
import { NavLink } from 'react-router';
import type { Company } from '../api/types';
import { Brand } from '../components/Brand';
import { CompanyLogo } from '../components/CompanyLogo';
import { PrivacyLink } from '../components/PrivacyLink';
import { useUser } from '../hooks/useUser';
import classes from './Sidebar.module.css';

const ACCOUNT_LINK = {
  to: '/account',
  label: 'Account',
  Icon: IoPersonCircleOutline,
  ActiveIcon: IoPersonCircle,
};

const ADMIN_LINKS = [
  { to: '/authorizations', label: 'Authorizations', Icon: IoIdCardOutline, ActiveIcon: IoIdCard },
  { to: '/company', label: 'Company profile', Icon: IoBusinessOutline, ActiveIcon: IoBusiness },
  { to: '/admins', label: 'Admins', Icon: IoPeopleOutline, ActiveIcon: IoPeople },
  ACCOUNT_LINK,
];

const ONBOARDING_LINKS = [
  { to: '/welcome', label: 'Get started', Icon: IoBusinessOutline, ActiveIcon: IoBusiness },
  ACCOUNT_LINK,
];

/** A sidebar in wide windows; a top bar and a bottom tab bar in narrow ones. */
export function Sidebar({ company }: { company: Company | null }): ReactNode {
  const user = useUser();
  return (
    <header className={classes.sidebar}>
      <div className={classes.brand}>
        <Brand />
      </div>
      <nav aria-label="Main" className={classes.navigation}>
        {(company ? ADMIN_LINKS : ONBOARDING_LINKS).map(({ to, label, Icon, ActiveIcon }) => (
          <NavLink key={to} to={to} className={`${classes.link} mantine-focus-auto`}>
            {({ isActive }) => (
              <>
                {isActive ? <ActiveIcon /> : <Icon />}
                {label}
              </>
            )}
          </NavLink>
        ))}
      </nav>
      <PrivacyLink size="xs" fw={500} c="dimmed" className={classes.privacyLink}>
        Privacy
      </PrivacyLink>
      <div className={classes.identity}>
        {company && <CompanyLogo name={company.name} logoUrl={company.logo_url} />}
        <div className={classes.names}>
          <Text fw={600} truncate title={company?.name}>
            {company?.name ?? 'Signed in as'}
          </Text>
          <Text size="xs" c="dimmed" truncate title={user?.email}>
            {user?.email}
          </Text>
        </div>
      </div>
    </header>
  );
}
