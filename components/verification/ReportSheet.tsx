import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { RadioRow } from '@/components/common/RadioRow';
import { spacing } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useReportForm } from '@/hooks/verification/useReportForm';
import type { VerificationOutcome } from '@/hooks/verification/useVerification';
import { getReportOptions } from '@/lib/verification/reportOptions';

type ReportSheetProps = VerificationOutcome & { onClose: () => void };

export function ReportSheet({ result, domainStatus, onClose }: ReportSheetProps): ReactElement {
  const { selectedOption, error, isSending, isSent, selectOption, submitReport } = useReportForm(
    result.public_id,
  );
  const options = getReportOptions(result);
  const recipientNames = {
    // The name of an unconfirmed company does not show who receives the report.
    company:
      domainStatus === 'confirmed'
        ? result.company_name
        : `whoever registered “${result.company_name}”`,
    operator: 'Sentby, not the company',
  };
  useAnnouncement(isSent ? 'Report sent' : undefined);

  // The sheet stays open during the request, so that it can display the outcome.
  function closeUnlessSending(): void {
    if (!isSending) onClose();
  }

  if (isSent && selectedOption) {
    return (
      <BottomSheet
        isVisible
        icon="paper-plane-outline"
        title="Report sent"
        message={`Thank you. It has gone to ${recipientNames[selectedOption.recipient]}.`}
        onClose={onClose}
      >
        <Notice
          icon="call-outline"
          message="You won’t get a reply. If you feel unsafe, keep the door closed and call the police."
        />
        <Button label="Done" onPress={onClose} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      isVisible
      title="Report this visit"
      message="The visitor won’t see your report, and it doesn’t say who you are."
      onClose={closeUnlessSending}
    >
      {Object.entries(recipientNames).map(([recipient, name]) => (
        <View key={recipient} role="radiogroup" aria-label={`Goes to ${name}`} style={styles.group}>
          <AppText size="small" weight="semiBold">
            Goes to {name}
          </AppText>
          {options
            .filter((option) => option.recipient === recipient)
            .map((option) => (
              <RadioRow
                key={option.reason}
                label={option.label}
                isChecked={option.reason === selectedOption?.reason}
                isDisabled={isSending}
                onPress={() => selectOption(option)}
              />
            ))}
        </View>
      ))}
      {error ? <Notice tone="danger" message={error} isAlert /> : null}
      <Button label="Send report" isLoading={isSending} onPress={submitReport} />
      <Button label="Cancel" variant="secondary" isDisabled={isSending} onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, marginBottom: spacing.xs },
});
