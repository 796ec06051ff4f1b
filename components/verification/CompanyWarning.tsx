import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import { MAX_FIXED_FONT_SCALE, textSizes } from '@/constants/fonts';
import { radii, spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/common/useTheme';
import type { DomainStatus } from '@/lib/common/companyDomain';

const WARNING =
  "Sentby hasn't confirmed who runs this company. Call them on a number you already have.";
const WARNING_LINE_COUNT = 3;

type CompanyWarningProps = { domainStatus: DomainStatus };

/** Returns an empty string when `domainStatus` needs no warning. */
export function getCompanyWarning(domainStatus: DomainStatus): string {
  return domainStatus === 'confirmed' || domainStatus === 'checking' ? '' : WARNING;
}

export function CompanyWarning({ domainStatus }: CompanyWarningProps): ReactElement | null {
  const { colors } = useTheme();

  if (domainStatus === 'confirmed') return null;
  if (domainStatus === 'checking') {
    return (
      <View style={[styles.placeholder, { backgroundColor: colors.primaryTint }]}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <AppText size="small" weight="medium" color="primary" style={styles.text}>
          Checking who runs this company…
        </AppText>
      </View>
    );
  }
  return <Notice tone="warning" message={WARNING} maxFontScale={MAX_FIXED_FONT_SCALE} />;
}

const styles = StyleSheet.create({
  placeholder: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: WARNING_LINE_COUNT * textSizes.small.lineHeight + 2 * spacing.md,
    padding: spacing.md,
    borderRadius: radii.tile,
  },
  text: { flexShrink: 1 },
});
