import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Notice } from '@/components/common/Notice';
import { StatusBadge } from '@/components/common/StatusBadge';
import { spacing } from '@/constants/spacing';
import { statusAppearances } from '@/constants/statuses';
import type { RepresentativeAuthorization } from '@/lib/api/types';
import { hasUnapprovedPhoto } from '@/lib/authorization/photoApproval';
import { getDomainStatus } from '@/lib/common/companyDomain';

import { AnswerButtons } from './AnswerButtons';
import { AnswerOutcome } from './AnswerOutcome';
import { AuthorizationSummary } from './AuthorizationSummary';
import { IssuerDomainBadge } from './IssuerDomainBadge';
import { PhotoStatusLine } from './PhotoStatusLine';

type AuthorizationRowProps = {
  authorization: RepresentativeAuthorization;
  /** Keeps the height of a pending row after the answer. */
  isHeld: boolean;
  isAcceptDisabled: boolean;
  onPress: () => void;
};

export function AuthorizationRow({
  authorization,
  isHeld,
  isAcceptDisabled,
  onPress,
}: AuthorizationRowProps): ReactElement {
  const { company_name: companyName, role, effective_status: status } = authorization;
  const isExpanded = status === 'pending' || isHeld;
  const domainStatus = getDomainStatus(
    authorization.company_website,
    authorization.company_verified_domain,
  );

  return (
    <Card style={[styles.card, !isExpanded && styles.compact]}>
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
      {isExpanded && (
        <>
          <Divider />
          <IssuerDomainBadge authorization={authorization} />
          {domainStatus !== 'confirmed' && (
            <Notice
              tone="warning"
              icon="eye-outline"
              message="This company will see your photo. Accept only if you expected this."
            />
          )}
          {status === 'pending' ? (
            <AnswerButtons
              authorization={authorization}
              isAcceptDisabled={isAcceptDisabled}
              isCompact
            />
          ) : (
            <AnswerOutcome status={status} />
          )}
        </>
      )}
      {!isExpanded && hasUnapprovedPhoto(authorization) && (
        <>
          <Divider />
          <PhotoStatusLine status={authorization.photo_status} />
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
