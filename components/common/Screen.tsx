import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/common/useTheme';

export function Screen({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  return <View style={{ flex: 1, backgroundColor: colors.background }}>{children}</View>;
}
