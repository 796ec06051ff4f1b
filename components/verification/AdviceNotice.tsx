import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';

import type { Advice } from './resultContent';

type AdviceNoticeProps = { advice: Advice; onRetry: () => void };

export function AdviceNotice({ advice, onRetry }: AdviceNoticeProps): ReactElement {
  const { retryLabel, ...noticeProps } = advice;

  return (
    <Notice {...noticeProps}>
      {retryLabel ? (
        <Button
          label={retryLabel}
          icon="refresh"
          variant="secondary"
          isCompact
          onPress={onRetry}
          style={styles.button}
        />
      ) : null}
    </Notice>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});
