import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ImageLoad } from '@/hooks/common/useImageLoad';
import { useTheme } from '@/hooks/common/useTheme';
import { getInitials } from '@/lib/common/getInitials';

import { AppText } from './AppText';

type InitialsImageProps = Pick<ImageProps, 'contentFit' | 'cachePolicy'> & {
  name: string;
  url: string | null;
  load: ImageLoad;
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
  load,
  label,
  size,
  borderRadius,
  imageFrameStyle,
  ...imageProps
}: InitialsImageProps): ReactElement {
  const { colors } = useTheme();
  const hasImage = load.status === 'loading' || load.status === 'loaded';
  const backgroundColor = colors.primaryTint;

  return (
    <View
      style={[
        styles.frame,
        { width: size, height: size, borderRadius, backgroundColor },
        hasImage && imageFrameStyle,
      ]}
    >
      {url !== null && (
        <View aria-hidden={!hasImage} style={styles.fill}>
          <Image
            key={load.requestKey}
            accessible
            accessibilityLabel={label}
            source={{ uri: url }}
            style={styles.fill}
            onLoad={load.onLoad}
            onError={load.onError}
            {...imageProps}
          />
        </View>
      )}
      {!hasImage && (
        <View style={[StyleSheet.absoluteFill, styles.initials, { backgroundColor }]}>
          <AppText
            weight="semiBold"
            color="primary"
            allowFontScaling={false}
            style={{ fontSize: size * 0.35, lineHeight: size * 0.6 }}
          >
            {getInitials(name)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  fill: { flex: 1 },
  initials: { alignItems: 'center', justifyContent: 'center' },
});
