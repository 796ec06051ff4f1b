import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useImageLoad } from '@/hooks/common/useImageLoad';
import { useTheme } from '@/hooks/common/useTheme';
import { getInitials } from '@/lib/common/getInitials';

import { AppText } from './AppText';

type InitialsImageProps = Pick<ImageProps, 'contentFit' | 'cachePolicy'> & {
  name: string;
  url: string | null;
  label: string;
  size: number;
  borderRadius: number;
  /** Applied to the frame only while it contains the image. */
  imageFrameStyle?: StyleProp<ViewStyle>;
};

/** A square image. It shows the initials of `name` when `url` is null or fails to load. */
export function InitialsImage({
  name,
  url,
  label,
  size,
  borderRadius,
  imageFrameStyle,
  ...imageProps
}: InitialsImageProps): ReactElement {
  const { colors } = useTheme();
  const { status, onError } = useImageLoad(url);
  const hasImage = url !== null && status !== 'failed';

  return (
    <View
      style={[
        styles.frame,
        { width: size, height: size, borderRadius, backgroundColor: colors.primaryTint },
        hasImage && imageFrameStyle,
      ]}
    >
      {hasImage ? (
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri: url }}
          style={styles.image}
          onError={onError}
          {...imageProps}
        />
      ) : (
        <AppText
          weight="semiBold"
          color="primary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.35, lineHeight: size * 0.6 }}
        >
          {getInitials(name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});
