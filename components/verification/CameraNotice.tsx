import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { ScrollableEmptyState } from '@/components/common/ScrollableEmptyState';
import { radii } from '@/constants/spacing';

import { LogoBar } from './LogoBar';

const NOTICES = {
  undetermined: {
    icon: 'qr-code-outline',
    title: 'Check who’s there',
    message: 'Sentby uses the camera to read the QR code on their card. No picture is saved.',
    actionLabel: 'Scan a card',
  },
  denied: {
    icon: 'videocam-off-outline',
    title: 'The camera is turned off',
    message: 'Allow camera access to scan a card, or type the ID below.',
    actionLabel: 'Open settings',
  },
  failed: {
    icon: 'camera-outline',
    title: 'The camera didn’t start',
    message: 'Another app may be using it. Try again, or type the ID below.',
    actionLabel: 'Try again',
  },
} as const;

type CameraNoticeProps = { reason: keyof typeof NOTICES; onAction: () => void };

export function CameraNotice({ reason, onAction }: CameraNoticeProps): ReactElement {
  const { actionLabel, ...notice } = NOTICES[reason];

  return (
    <>
      <LogoBar />
      <ScrollableEmptyState
        {...notice}
        titleSize="title"
        isOnGradient
        contentContainerStyle={styles.content}
      >
        <Button label={actionLabel} variant="white" onPress={onAction} style={styles.button} />
      </ScrollableEmptyState>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: radii.sheet },
  button: { minWidth: 172 },
});
