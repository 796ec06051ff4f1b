import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SYNC_FAILURE_CONTENTS } from '@/components/authorization/syncFailureContent';
import { Notice } from '@/components/common/Notice';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { radii, spacing } from '@/constants/spacing';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import type { SyncFailure } from '@/hooks/authorization/useSyncFailure';
import { useIsSmallScreen } from '@/hooks/common/useIsSmallScreen';

import { AddPhotoButton } from './AddPhotoButton';
import { MAX_CARD_FONT_SCALE } from './cardLayout';

type MyCardHeaderProps = { hasCards: boolean; failure: SyncFailure | null; onAddPhoto: () => void };

type HeaderContent = { subtitle?: string; trailing?: ReactElement };

/** Notices sit beside the title, where they take no height from the QR code. */
export function MyCardHeader({ hasCards, failure, onAddPhoto }: MyCardHeaderProps): ReactElement {
  const user = useCurrentUser();
  const isSmallScreen = useIsSmallScreen();

  function getContent(): HeaderContent {
    if (!hasCards) return {};
    if (failure) {
      const { icon, label } = SYNC_FAILURE_CONTENTS[failure];
      return {
        subtitle: 'Saved card, ready to scan',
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
    if (!user?.photo_url) {
      return {
        subtitle: 'A photo shows it’s you',
        trailing: <AddPhotoButton onPress={onAddPhoto} />,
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
