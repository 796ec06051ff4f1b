import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { PublicIdText } from '@/components/common/PublicIdText';
import { spacing } from '@/constants/spacing';
import { useImageLoad } from '@/hooks/common/useImageLoad';
import { useIsSmallScreen } from '@/hooks/common/useIsSmallScreen';
import type { VerifyResult } from '@/lib/api/types';

import { AdviceNotice } from './AdviceNotice';
import { RepresentativePhoto } from './RepresentativePhoto';
import { PHOTO_ADVICE, STATUS_ADVICE } from './resultContent';

const LONG_TEXT_LENGTH = 30;
const LONG_WORD_PATTERN = /[^\s-]{12}/;
const LARGE_FONT_SCALE = 1.3;

type RepresentativeCardProps = { result: VerifyResult; onCheckAgain: () => void };

export function RepresentativeCard({
  result,
  onCheckAgain,
}: RepresentativeCardProps): ReactElement {
  const isSmallScreen = useIsSmallScreen();
  const { fontScale } = useWindowDimensions();
  const photoLoad = useImageLoad(result.rep_photo_url);
  const status = result.effective_status;

  const isNameLong = result.rep_name.length > LONG_TEXT_LENGTH;
  const shortNameSize = isSmallScreen ? 'subtitle' : 'title';
  const isRoleSmall = isSmallScreen || result.role.length > LONG_TEXT_LENGTH;
  // Beside the photo, large text and long names would break inside a word.
  const isTextUnderPhoto = fontScale > LARGE_FONT_SCALE;
  const isNameAbovePhoto =
    !isTextUnderPhoto && (isNameLong || LONG_WORD_PATTERN.test(result.rep_name));
  const name = (
    <AppText size={isNameLong ? 'body' : shortNameSize} weight="semiBold">
      {result.rep_name}
    </AppText>
  );

  return (
    <Card style={styles.card}>
      {isNameAbovePhoto && name}
      <View testID="representative-identity" style={isTextUnderPhoto ? styles.column : styles.row}>
        <RepresentativePhoto
          name={result.rep_name}
          photoUrl={result.rep_photo_url}
          photoLoad={photoLoad}
        />
        <View style={isTextUnderPhoto ? styles.columnText : styles.rowText}>
          {!isNameAbovePhoto && name}
          <AppText size={isRoleSmall ? 'small' : 'body'}>{result.role}</AppText>
          <PublicIdText
            publicId={result.public_id}
            size="caption"
            color="textSecondary"
            style={styles.publicId}
          />
        </View>
      </View>
      {status === 'active' ? (
        <AdviceNotice advice={PHOTO_ADVICE[photoLoad.status]} onRetry={photoLoad.retry} />
      ) : (
        <AdviceNotice advice={STATUS_ADVICE[status]} onRetry={onCheckAgain} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  rowText: { flex: 1 },
  column: { flexDirection: 'column', alignItems: 'flex-start', gap: spacing.sm },
  columnText: { alignSelf: 'stretch' },
  publicId: { marginTop: spacing.xs },
});
