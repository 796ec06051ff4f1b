import { RESULT_ADVICE } from '../../../../shared/resultWording.ts';
import type { VerifyResult } from '../schemas.ts';

type Status = VerifyResult['effective_status'];
type Tone = 'primary' | 'success' | 'warning' | 'danger';

interface Notice {
  tone: Tone;
  icon: string;
  message: string;
}

interface StatusAppearance {
  tone: Tone;
  icon: string;
  expiryLabel: string;
}

export const STATUS_APPEARANCES: Record<Status, StatusAppearance> = {
  active: { tone: 'success', icon: 'checkmark-sharp', expiryLabel: 'Expires' },
  pending: { tone: 'warning', icon: 'time-outline', expiryLabel: 'Expires' },
  revoked: { tone: 'danger', icon: 'ban', expiryLabel: 'Was due to end' },
  rejected: { tone: 'danger', icon: 'close', expiryLabel: 'Was due to end' },
  expired: { tone: 'danger', icon: 'calendar', expiryLabel: 'Ended' },
};

export const NOTICES: Record<keyof typeof RESULT_ADVICE, Notice> = {
  withPhoto: { tone: 'primary', icon: 'eye-outline', message: RESULT_ADVICE.withPhoto },
  withoutPhoto: { tone: 'primary', icon: 'id-card-outline', message: RESULT_ADVICE.withoutPhoto },
  photoFailed: { tone: 'warning', icon: 'image-outline', message: RESULT_ADVICE.photoFailed },
  companyNotConfirmed: {
    tone: 'warning',
    icon: 'alert-circle-outline',
    message: RESULT_ADVICE.companyNotConfirmed,
  },
  pending: { tone: 'warning', icon: 'alert-circle-outline', message: RESULT_ADVICE.pending },
  notAuthorized: {
    tone: 'danger',
    icon: 'hand-left-outline',
    message: RESULT_ADVICE.notAuthorized,
  },
};

const LONG_NAME_LENGTH = 36;
const MAX_TITLE_LENGTH = 24;
const LONG_WORD_PATTERN = /\S{13}/;

/** Long names are set smaller, so that words stay whole and the company stays in view. */
export function getNameSize(name: string): 'small' | 'medium' | 'large' {
  if (name.length > LONG_NAME_LENGTH) return 'small';
  return name.length > MAX_TITLE_LENGTH || LONG_WORD_PATTERN.test(name) ? 'medium' : 'large';
}

export function getAdvice({ effective_status, rep_photo_url }: VerifyResult): Notice {
  if (effective_status === 'pending') return NOTICES.pending;
  if (effective_status !== 'active') return NOTICES.notAuthorized;
  return rep_photo_url ? NOTICES.withPhoto : NOTICES.withoutPhoto;
}
