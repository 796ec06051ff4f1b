import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { describeShownPhoto, type UnapprovedCard } from '@/lib/authorization/photoApproval';

import { PHOTO_STATUS_CONTENTS } from './photoStatusContent';

type PhotoStatusNoticeProps = { card: UnapprovedCard; onChangePhoto: () => void };

export function PhotoStatusNotice({ card, onChangePhoto }: PhotoStatusNoticeProps): ReactElement {
  const { icon, tone, action } = PHOTO_STATUS_CONTENTS[card.photo_status];

  return (
    <Notice
      tone={tone}
      icon={icon}
      message={`${card.company_name} ${action}. ${describeShownPhoto(card)}`}
    >
      {card.photo_status === 'declined' && (
        <Button
          label="Change photo"
          variant="secondary"
          isCompact
          onPress={onChangePhoto}
          style={styles.button}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});
