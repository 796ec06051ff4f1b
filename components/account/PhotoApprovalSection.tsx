import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoStatusLine } from '@/components/authorization/PhotoStatusLine';
import { AppText } from '@/components/common/AppText';
import { CompanyLogo } from '@/components/common/CompanyLogo';
import { spacing } from '@/constants/spacing';
import { useAuthorizationList } from '@/hooks/authorization/useAuthorizationList';
import {
  describeShownPhoto,
  hasUnapprovedPhoto,
  pickOneCardPerCompany,
} from '@/lib/authorization/photoApproval';

import { AccountSection } from './AccountSection';

/** Lists the companies that are still to approve the user's photo, or have declined it. */
export function PhotoApprovalSection(): ReactElement | null {
  const { authorizations = [] } = useAuthorizationList();
  const cards = pickOneCardPerCompany(authorizations.filter(hasUnapprovedPhoto));
  if (cards.length === 0) return null;

  return (
    <AccountSection title="Photo approval">
      {cards.map((card) => (
        <View key={card.id} accessible style={styles.row}>
          <CompanyLogo name={card.company_name} logoUrl={card.company_logo_url} size={36} />
          <View style={styles.text}>
            <AppText size="small" weight="semiBold">
              {card.company_name}
            </AppText>
            <PhotoStatusLine status={card.photo_status} />
            <AppText size="caption" color="textSecondary">
              {describeShownPhoto(card)}
            </AppText>
          </View>
        </View>
      ))}
    </AccountSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: 2 },
});
