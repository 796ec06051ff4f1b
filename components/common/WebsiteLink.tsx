import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { inlineTouchTarget, spacing } from '@/constants/spacing';
import { useDependencies } from '@/hooks/common/useDependencies';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { Icon } from './Icon';

export function WebsiteLink({ website }: { website: string }): ReactElement {
  const { device } = useDependencies();
  // A toast would be drawn behind the sheet that can contain this link.
  const [error, setError] = useState<string>();

  function openWebsite(): void {
    setError(undefined);
    device.openUrl(website).catch(() => setError('This phone couldn’t open the website.'));
  }

  return (
    <>
      <AppPressable role="link" onPress={openWebsite} style={styles.link}>
        <AppText size="small" weight="medium" color="primary">
          Open website
        </AppText>
        <Icon name="open-outline" size={16} color="primary" />
      </AppPressable>
      <FieldMessage error={error} />
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    ...inlineTouchTarget,
  },
});
