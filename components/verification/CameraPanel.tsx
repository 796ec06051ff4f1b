import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Gradient } from '@/components/common/Gradient';
import { useDependencies } from '@/hooks/common/useDependencies';
import { useIsForeground } from '@/hooks/common/useIsForeground';
import { useCameraPermission } from '@/hooks/verification/useCameraPermission';
import { useScanHandler } from '@/hooks/verification/useScanHandler';

import { CameraNotice } from './CameraNotice';
import { Viewfinder } from './Viewfinder';

type CameraPanelProps = { onPublicId: (publicId: string) => void };

export function CameraPanel({ onPublicId }: CameraPanelProps): ReactElement {
  const { device } = useDependencies();
  const { permission, requestPermission } = useCameraPermission();
  const scanHandler = useScanHandler(onPublicId);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  return (
    // The iOS keyboard has no key that closes it, and it covers the tab bar.
    <Gradient style={styles.panel} onTouchEnd={Keyboard.dismiss}>
      {permission === 'undetermined' && (
        <CameraNotice reason="undetermined" onAction={requestPermission} />
      )}
      {permission === 'denied' && <CameraNotice reason="denied" onAction={device.openSettings} />}
      {/* On Android, only unmounting the view releases the camera. */}
      {permission === 'granted' && isFocused && isForeground && <Viewfinder {...scanHandler} />}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, overflow: 'hidden' },
});
