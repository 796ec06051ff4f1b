import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { spacing } from '@/constants/spacing';
import { useIsSmallScreen } from '@/hooks/common/useIsSmallScreen';

import { AccountLayout } from './AccountLayout';
import { AccountSection } from './AccountSection';
import { CardIllustration } from './CardIllustration';
import { IconTile } from './IconTile';
import { PrivacySection } from './PrivacySection';

const STEPS = [
  { icon: 'mail-outline', text: 'Your company issues an authorization to your work email.' },
  {
    icon: 'person-add-outline',
    text: 'You sign up with the same email and accept the authorization.',
  },
  { icon: 'qr-code-outline', text: 'Customers scan your card to see who sent you.' },
] as const;

type SignedOutAccountProps = { onSignIn: () => void; onSignUp: () => void };

export function SignedOutAccount({ onSignIn, onSignUp }: SignedOutAccountProps): ReactElement {
  const isSmallScreen = useIsSmallScreen();

  const header = (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText role="heading" size="subtitle" weight="semiBold" color="onHeader">
          Do you represent a company?
        </AppText>
        <AppText size="small" color="onHeaderSecondary">
          Sign in to get your card. No account is needed to check someone else.
        </AppText>
      </View>
      {!isSmallScreen && <CardIllustration />}
    </View>
  );

  return (
    <AccountLayout header={header}>
      <View style={styles.actions}>
        <Button label="Sign in" onPress={onSignIn} />
        <Button label="Create an account" variant="secondary" onPress={onSignUp} />
      </View>
      <AccountSection title="How it works">
        {STEPS.map(({ icon, text }) => (
          <View key={icon} style={[styles.row, styles.step]}>
            <IconTile icon={icon} />
            <AppText size="small" style={styles.text}>
              {text}
            </AppText>
          </View>
        ))}
      </AccountSection>
      <PrivacySection />
    </AccountLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  actions: { gap: spacing.md, marginVertical: spacing.sm },
  step: { paddingVertical: spacing.md },
});
