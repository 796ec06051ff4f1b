import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { inlineTouchTarget, spacing } from '@/constants/spacing';
import { getWebsiteDomain, type DomainStatus } from '@/lib/common/companyDomain';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { DOMAIN_APPEARANCES } from './domainAppearances';
import { DomainSheet } from './DomainSheet';
import { Icon } from './Icon';

type DomainBadgeProps = { website: string | null; status: DomainStatus; align?: 'left' | 'center' };

/** The domain wraps and is never truncated, because a look-alike may differ only at its end. */
export function DomainBadge({ website, status, align = 'left' }: DomainBadgeProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (!website) {
    return (
      <AppText size="small" color="textSecondary">
        No website given
      </AppText>
    );
  }

  const { icon, label } = DOMAIN_APPEARANCES[status];
  // A line break after "not" would leave "confirmed" on a line of its own.
  const nonBreakingLabel = label.replaceAll(' ', '\u00A0');
  const isConfirmed = status === 'confirmed';
  const color = isConfirmed ? 'primary' : 'textSecondary';
  const domain = getWebsiteDomain(website);
  const statusIcon = <Icon name={icon} size={16} color={color} />;

  return (
    <>
      <AppPressable
        aria-label={`${domain} · ${label}`}
        accessibilityHint="Explains what confirmed means"
        onPress={() => setIsSheetVisible(true)}
        style={styles.row}
      >
        {align === 'left' && <View style={styles.icon}>{statusIcon}</View>}
        <AppText size="small" color="textSecondary" align={align} style={styles.text}>
          {/* Wrapped text fills the row, so only an inline icon stays beside a centered line. */}
          {align === 'center' && <>{statusIcon}&nbsp;</>}
          <AppText
            size="small"
            weight={isConfirmed ? 'medium' : 'regular'}
            color={color}
            align={align}
          >
            {domain}
          </AppText>
          {` · ${nonBreakingLabel}`}
        </AppText>
      </AppPressable>
      <DomainSheet
        website={website}
        status={status}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.xs,
    maxWidth: '100%',
    ...inlineTouchTarget,
  },
  icon: { paddingTop: 2 },
  text: { flexShrink: 1 },
});
