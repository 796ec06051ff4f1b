import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { Divider } from './Divider';

type DividedScrollViewProps = Omit<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;

/** Draws a line above the footer that follows it, but only when content scrolls behind it. */
export function DividedScrollView(props: DividedScrollViewProps): ReactElement {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        onLayout={({ nativeEvent }) => setViewportHeight(Math.ceil(nativeEvent.layout.height))}
        onContentSizeChange={(_width, height) => setContentHeight(Math.floor(height))}
        {...props}
      />
      {contentHeight > viewportHeight && <Divider style={styles.divider} />}
    </>
  );
}

const styles = StyleSheet.create({
  divider: { marginTop: -1 },
});
