import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import type { TextSize } from '@/constants/fonts';
import { spacing } from '@/constants/spacing';
import { useSavedPhotoUri } from '@/hooks/account/useSavedPhotoUri';
import { useIsSmallScreen } from '@/hooks/common/useIsSmallScreen';

import { LONG_TEXT_LENGTH } from './cardLayout';
import { CardText } from './CardText';

const MAX_TITLE_LENGTH = 18;

type CardHolderProps = { name: string; role: string; photoUrl: string | null };

function getNameSize(name: string, isSmallScreen: boolean): TextSize {
  if (name.length > LONG_TEXT_LENGTH) return isSmallScreen ? 'caption' : 'small';
  if (name.length > MAX_TITLE_LENGTH) return isSmallScreen ? 'small' : 'subtitle';
  return isSmallScreen ? 'subtitle' : 'title';
}

export function CardHolder({ name, role, photoUrl }: CardHolderProps): ReactElement {
  const photoUri = useSavedPhotoUri(photoUrl);
  const isSmallScreen = useIsSmallScreen();
  const hasLongText = Math.max(name.length, role.length) > LONG_TEXT_LENGTH;
  const roleSize = isSmallScreen ? 'small' : 'body';

  return (
    <View style={styles.row}>
      <Avatar name={name} photoUrl={photoUri} size={isSmallScreen ? 56 : 88} />
      <View style={styles.text}>
        <CardText
          size={getNameSize(name, isSmallScreen)}
          weight="semiBold"
          numberOfLines={isSmallScreen ? 4 : 5}
        >
          {name}
        </CardText>
        <CardText
          size={hasLongText ? 'caption' : roleSize}
          color="textSecondary"
          numberOfLines={isSmallScreen ? 2 : 3}
        >
          {role}
        </CardText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
