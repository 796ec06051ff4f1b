import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListCard } from '@/components/common/ListCard';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SectionLabel } from '@/components/common/SectionLabel';
import { spacing } from '@/constants/spacing';

import { AppVersion } from './AppVersion';
import { IconTile } from './IconTile';

const STEPS = [
  { icon: 'mail-outline', text: 'Your company issues an authorization to your work email.' },
  { icon: 'person-add-outline', text: 'You sign up with that email and accept it.' },
  { icon: 'qr-code-outline', text: 'Customers scan your card to see who sent you.' },
] as const;

type SignedOutAccountProps = { onSignIn: () => void; onSignUp: () => void };

export function SignedOutAccount({ onSignIn, onSignUp }: SignedOutAccountProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Account" subtitle="You don't need one to check someone" />
      <ScrollView contentContainerStyle={styles.content}>
        <Card style={styles.invitation}>
          <View style={styles.introduction}>
            <AppText role="heading" size="subtitle" weight="semiBold">
              Do you represent a company?
            </AppText>
            <AppText color="textSecondary">
              Sign in to get a card that anyone can check at the door.
            </AppText>
          </View>
          <Button label="Sign in" onPress={onSignIn} />
          <Button label="Create an account" variant="secondary" onPress={onSignUp} />
        </Card>
        <View style={styles.section}>
          <SectionLabel>How it works</SectionLabel>
          <ListCard>
            {STEPS.map(({ icon, text }) => (
              <View key={icon} style={styles.step}>
                <IconTile icon={icon} />
                <AppText size="small" style={styles.stepText}>
                  {text}
                </AppText>
              </View>
            ))}
          </ListCard>
        </View>
        <AppVersion />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.lg },
  invitation: { gap: spacing.md, padding: spacing.lg + spacing.xs },
  introduction: { gap: spacing.xs, marginBottom: spacing.sm },
  section: { gap: spacing.sm },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  stepText: { flex: 1 },
});
