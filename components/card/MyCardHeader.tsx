import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SYNC_FAILURE_CONTENTS } from '@/components/authorization/syncFailureContent';
import { Notice } from '@/components/common/Notice';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { radii, spacing } from '@/constants/spacing';
import type { SyncFailure } from '@/hooks/authorization/useSyncFailure';
import { useIsSmallScreen } from '@/hooks/common/useIsSmallScreen';
import type { RepresentativeAuthorization } from '@/lib/api/types';
import { formatDateTime } from '@/lib/common/formatDate';

import { MAX_CARD_FONT_SCALE } from './cardLayout';
import { PhotoButton } from './PhotoButton';

type MyCardHeaderProps = {
  cards: RepresentativeAuthorization[];
  savedAt: string | null;
  failure: SyncFailure | null;
  onEditPhoto: () => void;
};

type HeaderContent = { subtitle?: string; trailing?: ReactElement };

/** Notices sit beside the title, where they take no height from the QR code. */
export function MyCardHeader({
  cards,
  savedAt,
  failure,
  onEditPhoto,
}: MyCardHeaderProps): ReactElement {
  const isSmallScreen = useIsSmallScreen();

  function getContent(): HeaderContent {
    if (cards.length === 0) return {};
    if (failure) {
      const { icon, label } = SYNC_FAILURE_CONTENTS[failure];
      return {
        subtitle: savedAt ? `Saved ${formatDateTime(savedAt)}` : 'Saved card, ready to scan',
        trailing: (
          <Notice
            tone="onHeader"
            icon={icon}
            message={label}
            maxFontScale={MAX_CARD_FONT_SCALE}
            style={styles.badge}
          />
        ),
      };
    }
    if (cards.some((card) => card.photo_status === 'declined')) {
      return {
        subtitle: 'Try another photo',
        trailing: <PhotoButton label="New photo" onPress={onEditPhoto} />,
      };
    }
    if (cards.every((card) => card.photo_status === 'none')) {
      return {
        subtitle: 'A photo shows it’s you',
        trailing: <PhotoButton label="Add photo" onPress={onEditPhoto} />,
      };
    }
    return { subtitle: 'Ask them to check it on their own phone' };
  }

  const { subtitle, trailing } = getContent();
  return (
    <ScreenHeader
      title="My Card"
      subtitle={isSmallScreen ? undefined : subtitle}
      trailing={trailing}
      isTransparent
    />
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radii.pill },
});
