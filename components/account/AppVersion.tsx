import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';

export function AppVersion(): ReactElement {
  return (
    <AppText size="caption" color="textSecondary" align="center">
      Sentby {Constants.expoConfig?.version}
    </AppText>
  );
}
