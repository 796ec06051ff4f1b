import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { PublicIdText } from '@/components/common/PublicIdText';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { spacing } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { VerificationFailure } from '@/hooks/useVerification';

import { getFailureContent } from './getFailureContent';

export type FailureViewProps = {
  failure: VerificationFailure;
  publicId: string;
  onRetry: () => void;
  onEditId: () => void;
  onVerifyAnother: () => void;
  onClose: () => void;
};

export function FailureView({
  failure,
  publicId,
  onRetry,
  onEditId,
  onVerifyAnother,
  onClose,
}: FailureViewProps): ReactElement {
  const { actionLabel, ...content } = getFailureContent(failure, publicId);
  useAnnouncement(`${content.title}. ${content.message}`);

  return (
    <>
      <ScreenHeader title="Verification" onClose={onClose} />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <EmptyState
          {...content}
          titleSize="title"
          detail={
            <Card style={styles.publicId}>
              <PublicIdText publicId={publicId} size="subtitle" />
            </Card>
          }
        />
      </ScrollView>
      <ScreenFooter>
        <Button label={actionLabel} onPress={failure === 'not_found' ? onEditId : onRetry} />
        <Button label="Verify another" variant="secondary" onPress={onVerifyAnother} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  publicId: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginVertical: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
