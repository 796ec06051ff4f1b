import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DividedScrollView } from '@/components/common/DividedScrollView';
import { EmptyState } from '@/components/common/EmptyState';
import { PublicIdText } from '@/components/common/PublicIdText';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { spacing } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import type { VerificationFailure } from '@/hooks/verification/useVerification';

import { getFailureContent } from './failureContent';
import { ResultActions } from './ResultActions';

type FailureViewProps = {
  failure: VerificationFailure;
  publicId: string;
  onRetry: () => void;
  onEditId: () => void;
  onVerifyAnother: () => void;
  onReport?: () => void;
  onClose: () => void;
};

export function FailureView({
  failure,
  publicId,
  onRetry,
  onEditId,
  onVerifyAnother,
  onReport,
  onClose,
}: FailureViewProps): ReactElement {
  const { actionLabel, ...content } = getFailureContent(failure, publicId);
  useAnnouncement(`${content.title}. ${content.message}`);

  return (
    <>
      <ScreenHeader title="Verification" onClose={onClose} />
      {/* The fade shows that a retry ran, even when it fails at once in the same way. */}
      <Animated.View entering={FadeIn} style={styles.body}>
        <DividedScrollView contentContainerStyle={styles.content}>
          <EmptyState
            {...content}
            titleSize="title"
            detail={
              <Card style={styles.publicId}>
                <PublicIdText publicId={publicId} size="subtitle" />
              </Card>
            }
          />
        </DividedScrollView>
      </Animated.View>
      <ScreenFooter>
        <Button label={actionLabel} onPress={failure === 'not_found' ? onEditId : onRetry} />
        <ResultActions variant="secondary" onVerifyAnother={onVerifyAnother} onReport={onReport} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1 },
  publicId: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginVertical: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
