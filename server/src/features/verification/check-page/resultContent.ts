import type { VerifyResult } from '../schemas.ts';
import type { IconName } from './icons.ts';

type Status = VerifyResult['effective_status'];
type Tone = 'primary' | 'success' | 'warning' | 'danger';

interface Notice {
  tone: Tone;
  icon: IconName;
  message: string;
}

export const STATUS_APPEARANCES: Record<Status, { label: string; tone: Tone; icon: IconName }> = {
  active: { label: 'Active', tone: 'success', icon: 'checkmarkSharp' },
  pending: { label: 'Pending', tone: 'warning', icon: 'timeOutline' },
  revoked: { label: 'Revoked', tone: 'danger', icon: 'ban' },
  rejected: { label: 'Rejected', tone: 'danger', icon: 'close' },
  expired: { label: 'Expired', tone: 'danger', icon: 'calendar' },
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
  if (status === 'active' && hasPhoto) {
    const message = 'Check that this photo matches the person in front of you.';
    return { tone: 'primary', icon: 'eyeOutline', message };
  }
  if (status === 'active') {
    const message = "There's no photo. Ask for photo ID and compare the name.";
    return { tone: 'primary', icon: 'idCardOutline', message };
  }
  if (status === 'pending') {
    const message = "They haven't accepted this authorization. Ask them to, then check again.";
    return { tone: 'warning', icon: 'alertCircleOutline', message };
  }
  const message = "Don't let them in or pay. Call the company on a number you already have.";
  return { tone: 'danger', icon: 'handLeftOutline', message };
}
