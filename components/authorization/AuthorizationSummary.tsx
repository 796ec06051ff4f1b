import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CompanyLogo } from '@/components/common/CompanyLogo';
import { spacing } from '@/constants/spacing';
import { useIsSmallScreen } from '@/hooks/common/useIsSmallScreen';
import type { RepresentativeAuthorization } from '@/lib/api/types';

const LONG_NAME_LENGTH = 36;

type AuthorizationSummaryProps = { authorization: RepresentativeAuthorization; badge?: ReactNode };

export function AuthorizationSummary({
  authorization,
  badge,
}: AuthorizationSummaryProps): ReactElement {
  const hasLongName = authorization.company_name.length > LONG_NAME_LENGTH;
  const isBadgeUnderName = useIsSmallScreen() || hasLongName;

  return (
    <View style={[styles.row, hasLongName && styles.topAligned]}>
      <CompanyLogo name={authorization.company_name} logoUrl={authorization.company_logo_url} />
      <View style={styles.text}>
        <AppText weight="semiBold" size={hasLongName ? 'small' : 'body'}>
          {authorization.company_name}
        </AppText>
        <View style={styles.roleRow}>
          <AppText size="small" color="textSecondary" style={styles.role}>
            {authorization.role}
          </AppText>
          {isBadgeUnderName && badge}
        </View>
      </View>
      {!isBadgeUnderName && badge}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  topAligned: { alignItems: 'flex-start' },
  text: { flex: 1 },
  roleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  role: { maxWidth: '100%' },
});
