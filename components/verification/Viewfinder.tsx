import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Notice, type NoticeProps } from '@/components/common/Notice';
import { useDependencies } from '@/hooks/common/useDependencies';
import { ColorSchemeOverride } from '@/hooks/common/useTheme';
import type { ScanFeedback, ScanHandler } from '@/hooks/verification/useScanHandler';

import { CameraNotice } from './CameraNotice';
import { ScanOverlay } from './ScanOverlay';

const FEEDBACK_NOTICES: Record<ScanFeedback, NoticeProps> = {
  invalid_code: { icon: 'alert-circle-outline', message: 'Not a valid authorization code' },
  same_card: { icon: 'time-outline', message: 'You just scanned this card' },
};

export function Viewfinder({ feedback, handleScan, repeatLastScan }: ScanHandler): ReactElement {
  const { scanner } = useDependencies().device;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) return <CameraNotice reason="failed" onAction={() => setHasFailed(false)} />;

  const notice = feedback && (
    <ColorSchemeOverride value="light">
      <Notice isAlert {...FEEDBACK_NOTICES[feedback]} />
    </ColorSchemeOverride>
  );

  return (
    <>
      <scanner.View
        isTorchOn={isTorchOn}
        onScan={handleScan}
        onMountError={() => setHasFailed(true)}
      />
      <ScanOverlay notice={notice}>
        <Button
          label="Light"
          accessibilityLabel={isTorchOn ? 'Turn light off' : 'Turn light on'}
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          variant={isTorchOn ? 'white' : 'translucent'}
          isCompact
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
        {feedback === 'same_card' && (
          <Button
            label="Check again"
            icon="refresh"
            variant="white"
            isCompact
            onPress={repeatLastScan}
          />
        )}
      </ScanOverlay>
    </>
  );
}
