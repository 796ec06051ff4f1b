import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CompanyLogo } from '@/components/common/CompanyLogo';
import { spacing } from '@/constants/spacing';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import type { RepresentativeAuthorization } from '@/lib/api/types';

type AuthorizationSummaryProps = { authorization: RepresentativeAuthorization; badge?: ReactNode };

export function AuthorizationSummary({
  authorization,
  badge,
}: AuthorizationSummaryProps): ReactElement {
  const isSmallScreen = useIsSmallScreen();

  return (
    <View style={styles.row}>
      <CompanyLogo name={authorization.company_name} logoUrl={authorization.company_logo_url} />
      <View style={styles.text}>
        <AppText weight="semiBold" numberOfLines={2}>
          {authorization.company_name}
        </AppText>
        <View style={styles.roleRow}>
          <AppText size="small" color="textSecondary" numberOfLines={2} style={styles.role}>
            {authorization.role}
          </AppText>
          {isSmallScreen && badge}
        </View>
      </View>
      {!isSmallScreen && badge}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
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
