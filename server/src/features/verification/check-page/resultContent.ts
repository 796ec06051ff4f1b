import { RESULT_ADVICE } from '../../../../shared/resultWording.ts';
import type { VerifyResult } from '../schemas.ts';

type Status = VerifyResult['effective_status'];
type Tone = 'primary' | 'success' | 'warning' | 'danger';

interface Notice {
  tone: Tone;
  icon: string;
  message: string;
}

export const STATUS_APPEARANCES: Record<Status, { tone: Tone; icon: string }> = {
  active: { tone: 'success', icon: 'checkmark-sharp' },
  pending: { tone: 'warning', icon: 'time-outline' },
  revoked: { tone: 'danger', icon: 'ban' },
  rejected: { tone: 'danger', icon: 'close' },
  expired: { tone: 'danger', icon: 'calendar' },
};

const LONG_NAME_LENGTH = 36;
const MAX_TITLE_LENGTH = 24;
const LONG_WORD_PATTERN = /\S{13}/;

/** Long names are set smaller, so that words stay whole and the company stays in view. */
export function getNameSize(name: string): 'small' | 'medium' | 'large' {
  if (name.length > LONG_NAME_LENGTH) return 'small';
  return name.length > MAX_TITLE_LENGTH || LONG_WORD_PATTERN.test(name) ? 'medium' : 'large';
}

export function getAdvice(status: Status, hasPhoto: boolean): Notice {
  if (status === 'active') {
    return hasPhoto
      ? { tone: 'primary', icon: 'eye-outline', message: RESULT_ADVICE.withPhoto }
      : { tone: 'primary', icon: 'id-card-outline', message: RESULT_ADVICE.withoutPhoto };
  }
  return status === 'pending'
    ? { tone: 'warning', icon: 'alert-circle-outline', message: RESULT_ADVICE.pending }
    : { tone: 'danger', icon: 'hand-left-outline', message: RESULT_ADVICE.notAuthorized };
}
