import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { TabScreenProps } from '@/app/navigation/types';
import { Screen } from '@/components/common/Screen';
import { CameraPanel } from '@/components/verification/CameraPanel';
import { PublicIdForm } from '@/components/verification/PublicIdForm';

export function VerifyScreen({ navigation, route }: TabScreenProps<'Verify'>): ReactElement {
  function openResult(publicId: string): void {
    Keyboard.dismiss();
    navigation.navigate('VerificationResult', { publicId });
  }

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <CameraPanel onPublicId={openResult} />
        <PublicIdForm draft={route.params?.draft} onSubmit={openResult} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
