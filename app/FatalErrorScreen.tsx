import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Gradient } from '@/components/common/Gradient';
import { ScrollableEmptyState } from '@/components/common/ScrollableEmptyState';
import { spacing } from '@/constants/spacing';

type FatalErrorScreenProps = PropsWithChildren<{ title: string; message: string }>;

// This screen replaces the app's navigator, and only a native stack sets the status bar's style.
const Stack = createNativeStackNavigator();

export function FatalErrorScreen(props: FatalErrorScreenProps): ReactElement {
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false, statusBarStyle: 'light' }}>
        <Stack.Screen name="FatalError">
          {() => (
            <Gradient style={styles.screen}>
              <ScrollableEmptyState
                icon="construct-outline"
                titleSize="title"
                isOnGradient
                contentContainerStyle={styles.content}
                {...props}
              />
            </Gradient>
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingVertical: spacing.xxxl },
});
