import type { ReactElement } from 'react';

import { useOpenPrivacyPolicy } from '@/hooks/account/useOpenPrivacyPolicy';

import { AccountSection } from './AccountSection';
import { MenuRow } from './MenuRow';

export function PrivacySection(): ReactElement {
  const openPrivacyPolicy = useOpenPrivacyPolicy();

  return (
    <AccountSection title="Privacy">
      <MenuRow icon="shield-outline" label="Privacy policy" isLink onPress={openPrivacyPolicy} />
    </AccountSection>
  );
}
