import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { MAX_FIXED_FONT_SCALE, textSizes } from '@/constants/fonts';
import { radii, spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/common/useTheme';
import { getWebsiteDomain, type DomainStatus } from '@/lib/common/companyDomain';

import { SummaryText } from './ResultLayout';

const PILL_VARIANTS = {
  domain: { icon: 'shield-checkmark', background: 'onHeaderShade', color: 'onHeader' },
  warning: { icon: 'warning', background: 'amber', color: 'onAmber' },
} as const;

type PillProps = { variant: keyof typeof PILL_VARIANTS; label: string };
type CompanyProofProps = { summary: string; website: string | null; domainStatus: DomainStatus };

/** `label` wraps and is never truncated, because a look-alike domain may differ only at its end. */
function Pill({ variant, label }: PillProps): ReactElement {
  const { colors } = useTheme();
  const { icon, background, color } = PILL_VARIANTS[variant];

  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={16} color={color} />
      <AppText
        size="small"
        weight="semiBold"
        color={color}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

/** Has the height of a `Pill`, so that nothing moves when the domain replaces it. */
function LoadingPill(): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const height = textSizes.small.lineHeight * Math.min(fontScale, MAX_FIXED_FONT_SCALE);

  return (
    <View style={[styles.pill, styles.loadingPill, { backgroundColor: colors.onHeaderShade }]}>
      <ActivityIndicator aria-hidden color={colors.onHeader} style={{ height }} />
    </View>
  );
}

/** What an active result's header says about who issued the authorization. */
export function CompanyProof({ summary, website, domainStatus }: CompanyProofProps): ReactElement {
  if (!website || domainStatus === 'unconfirmed' || domainStatus === 'unavailable') {
    return <Pill variant="warning" label={summary} />;
  }
  return (
    <>
      <SummaryText gradient="green">{summary}</SummaryText>
      {domainStatus === 'confirmed' ? (
        <Pill variant="domain" label={getWebsiteDomain(website)} />
      ) : (
        <LoadingPill />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.card,
  },
  loadingPill: { justifyContent: 'center', width: 176 },
  label: { flexShrink: 1 },
});
