import type { ReactNode } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { ErrorState } from '../components/ErrorState';
import { useCompanyQuery } from '../hooks/useCompany';
import classes from './AppLayout.module.css';
import { InvitationBanner } from './InvitationBanner';
import { OfflineBanner } from './OfflineBanner';
import { Sidebar } from './Sidebar';
import { SplashScreen } from './SplashScreen';
import { SuspensionBanner } from './SuspensionBanner';

export function AppLayout(): ReactNode {
  const { data: company, error, refetch } = useCompanyQuery();

  if (company === undefined) {
    return <SplashScreen>{error && <ErrorState error={error} onRetry={refetch} />}</SplashScreen>;
  }
  return (
    <div className={classes.layout}>
      <a href="#content" className={classes.skipLink}>
        Skip to content
      </a>
      <Sidebar company={company} />
      <main id="content" className={classes.content}>
        <OfflineBanner />
        <SuspensionBanner company={company} />
        <InvitationBanner hasCompany={company !== null} />
        <Outlet context={company} />
      </main>
      <ScrollRestoration />
    </div>
  );
}
