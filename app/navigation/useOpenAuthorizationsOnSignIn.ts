import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import type { RootStackParamList } from './types';

/** Navigates when sign-in or Profile Setup completes. A restored session starts on Verify. */
export function useOpenAuthorizationsOnSignIn(hasProfile: boolean): void {
  const navigation = useNavigation<NavigationProp<RootStackParamList>>();
  const hadProfileRef = useRef(hasProfile);

  useEffect(() => {
    if (hasProfile && !hadProfileRef.current) {
      navigation.navigate('Tabs', { screen: 'Authorizations' }, { pop: true });
    }
    hadProfileRef.current = hasProfile;
  }, [hasProfile, navigation]);
}
