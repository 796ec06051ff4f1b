import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { PublicIdText } from '@/components/common/PublicIdText';
import type { TextSize } from '@/constants/fonts';
import { spacing } from '@/constants/spacing';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import type { VerifyResult } from '@/lib/api/types';

import { RepresentativePhoto } from './RepresentativePhoto';
import { getAdvice } from './resultContent';

const LONG_TEXT_LENGTH = 36;
const MAX_TITLE_LENGTH = 24;
const LONG_WORD_PATTERN = /\S{13}/;

/** Long names are set smaller, so that words stay whole and the company stays in view. */
function getNameSize(name: string, isSmallScreen: boolean): TextSize {
  if (name.length > LONG_TEXT_LENGTH) return 'body';
  const fitsAsTitle = name.length <= MAX_TITLE_LENGTH && !LONG_WORD_PATTERN.test(name);
  return fitsAsTitle && !isSmallScreen ? 'title' : 'subtitle';
}

export function RepresentativeCard({ result }: { result: VerifyResult }): ReactElement {
  const isSmallScreen = useIsSmallScreen();
  const [hasPhotoFailed, setHasPhotoFailed] = useState(false);
  const photoUrl = hasPhotoFailed ? null : result.rep_photo_url;
  const nameSize = getNameSize(result.rep_name, isSmallScreen);
  const isRoleSmall = nameSize !== 'title' || result.role.length > LONG_TEXT_LENGTH;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <RepresentativePhoto
          name={result.rep_name}
          photoUrl={photoUrl}
          onError={() => setHasPhotoFailed(true)}
        />
        <View style={styles.identity}>
          <AppText size={nameSize} weight="semiBold">
            {result.rep_name}
          </AppText>
          <AppText size={isRoleSmall ? 'small' : 'body'}>{result.role}</AppText>
          <PublicIdText
            publicId={result.public_id}
            size="caption"
            color="textSecondary"
            style={styles.publicId}
          />
        </View>
      </View>
      <Notice {...getAdvice(result.effective_status, photoUrl !== null)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  identity: { flex: 1 },
  publicId: { marginTop: spacing.xs },
});
