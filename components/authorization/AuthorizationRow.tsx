import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { StatusBadge } from '@/components/common/StatusBadge';
import { spacing } from '@/constants/spacing';
import { statusAppearances } from '@/constants/statuses';
import type { RepresentativeAuthorization } from '@/lib/api/types';

import { AnswerButtons } from './AnswerButtons';
import { AuthorizationSummary } from './AuthorizationSummary';
import { IssuerDomainBadge } from './IssuerDomainBadge';

type AuthorizationRowProps = { authorization: RepresentativeAuthorization; onPress: () => void };

export function AuthorizationRow({ authorization, onPress }: AuthorizationRowProps): ReactElement {
  const { company_name: companyName, role, effective_status: status } = authorization;

  return (
    <Card style={[styles.card, status !== 'pending' && styles.compact]}>
      <AppPressable
        aria-label={`${companyName}, ${role}, ${statusAppearances[status].label}`}
        accessibilityHint="Opens the details"
        onPress={onPress}
        style={styles.summary}
      >
        <AuthorizationSummary
          authorization={authorization}
          badge={<StatusBadge status={status} />}
        />
      </AppPressable>
      {status === 'pending' && (
        <>
          <Divider />
          <IssuerDomainBadge authorization={authorization} />
          <AnswerButtons authorization={authorization} isCompact />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginTop: spacing.sm },
  compact: { paddingVertical: spacing.md },
  summary: { margin: -spacing.md, padding: spacing.md },
});
