import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** Returns a ref for a scroll view whose last field and buttons must stay above the keyboard. */
export function useScrollToEndOnKeyboard(): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return scrollRef;
}
