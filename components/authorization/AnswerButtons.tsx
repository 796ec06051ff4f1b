import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmationSheet } from '@/components/common/ConfirmationSheet';
import { Notice } from '@/components/common/Notice';
import { spacing } from '@/constants/spacing';
import { useAnswerAuthorization } from '@/hooks/authorization/useAnswerAuthorization';
import { getErrorMessage } from '@/lib/api/errorMessages';
import type { RepresentativeAuthorization } from '@/lib/api/types';

import { AuthorizationSummary } from './AuthorizationSummary';

type AnswerButtonsProps = {
  authorization: RepresentativeAuthorization;
  isCompact?: boolean;
  isAcceptDisabled?: boolean;
};

export function AnswerButtons({
  authorization,
  isCompact,
  isAcceptDisabled,
}: AnswerButtonsProps): ReactElement {
  const {
    mutate,
    reset,
    isPending,
    error,
    variables: answer,
  } = useAnswerAuthorization(authorization);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const errorMessage = error ? getErrorMessage(error) : undefined;
  const subject = `${authorization.role} at ${authorization.company_name}`;

  function toggleSheet(isVisible: boolean): void {
    reset();
    setIsSheetVisible(isVisible);
  }

  return (
    <>
      {errorMessage && !isSheetVisible ? (
        <Notice tone="danger" message={errorMessage} isAlert />
      ) : null}
      <View style={styles.row}>
        <Button
          label="Reject"
          accessibilityLabel={`Reject ${subject}`}
          variant="secondary"
          isCompact={isCompact}
          isDisabled={isPending}
          onPress={() => toggleSheet(true)}
          style={styles.button}
        />
        <Button
          label="Accept"
          accessibilityLabel={`Accept ${subject}`}
          isCompact={isCompact}
          isLoading={isPending && answer === 'accept'}
          isDisabled={isAcceptDisabled}
          onPress={() => mutate('accept')}
          style={styles.button}
        />
      </View>
      <ConfirmationSheet
        isVisible={isSheetVisible}
        icon="close-circle-outline"
        title="Reject this authorization?"
        message="You can’t undo this. The company would have to issue a new one."
        confirmLabel="Reject authorization"
        isLoading={isPending}
        error={errorMessage}
        onConfirm={() => mutate('reject')}
        onClose={() => toggleSheet(false)}
      >
        <Card>
          <AuthorizationSummary authorization={authorization} />
        </Card>
      </ConfirmationSheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
