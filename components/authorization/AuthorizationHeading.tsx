import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { CompanyLogo } from '@/components/common/CompanyLogo';
import { StatusBadge } from '@/components/common/StatusBadge';
import { spacing } from '@/constants/spacing';
import type { RepresentativeAuthorization } from '@/lib/api/types';

import { IssuerDomainBadge } from './IssuerDomainBadge';

const LONG_ROLE_LENGTH = 30;

type AuthorizationHeadingProps = { authorization: RepresentativeAuthorization };

export function AuthorizationHeading({ authorization }: AuthorizationHeadingProps): ReactElement {
  const { company_name: companyName, role } = authorization;

  return (
    <Card style={styles.card}>
      <CompanyLogo name={companyName} logoUrl={authorization.company_logo_url} size={64} />
      <View style={styles.text}>
        <AppText
          role="heading"
          size={role.length > LONG_ROLE_LENGTH ? 'subtitle' : 'title'}
          weight="semiBold"
          align="center"
        >
          {role}
        </AppText>
        <AppText color="textSecondary" align="center">
          {companyName}
        </AppText>
        <View style={styles.domain}>
          <IssuerDomainBadge authorization={authorization} align="center" />
        </View>
      </View>
      <StatusBadge status={authorization.effective_status} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md },
  text: { alignSelf: 'stretch', gap: 2 },
  domain: { alignItems: 'center' },
});
