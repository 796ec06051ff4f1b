import { useDependencies } from '@/hooks/common/useDependencies';
import { showErrorToast } from '@/lib/common/toast';

export function useOpenPrivacyPolicy(): () => void {
  const { apiUrl, device } = useDependencies();
  const url = `${apiUrl}/privacy`;
  return () => void device.openUrl(url).catch(() => showErrorToast(`Open ${url} in a browser.`));
}
