import { ApiError, type ApiErrorCode } from '../api/apiError';
import { formatCount } from './counts';

const PIXELS_PER_MEGAPIXEL = 1_000_000;
const FALLBACK_MESSAGE = 'Something went wrong on our side. Try again in a moment.';

export const ERROR_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  network_error: 'Can’t reach Sentby. Check your connection and try again.',
  unknown_outcome: 'No answer, but this may have worked. Check your connection and try again.',
  validation_failed: 'Some of these details aren’t valid. Check them and try again.',
  invalid_credentials:
    'That email and password don’t match. Try again, or sign in with an emailed code.',
  invalid_code: 'That code is wrong or has expired. Check the latest email, or send a new code.',
  unauthenticated: 'You’ve been signed out. Sign in again to continue.',
  not_found: 'This no longer exists. Someone may have just removed it.',
  company_not_found: 'You’re no longer an admin of this company.',
  duplicate_authorization:
    'This person already has a pending or active authorization for this role.',
  invalid_transition: 'This authorization’s status has just changed, so that’s no longer possible.',
  last_company_admin:
    'You’re the company’s only admin. Add another admin or remove the company first.',
  already_company_admin: 'This account is already an admin.',
  version_conflict: 'The company has changed since you opened this page. Check it and try again.',
  photo_changed: 'Their photo has just changed, so nothing was decided. Look at the new one first.',
  reauthentication_required: 'Your confirmation has expired. Send a new code and try again.',
  company_suspended: 'That isn’t possible while the company is suspended.',
  domain_suspended:
    'This website belongs to a suspended company, so it can’t be confirmed. The privacy page says how to contact Sentby.',
  server_busy: 'Sentby is busy right now, so nothing has changed. Try again in a moment.',
  website_required: 'Add your website and save it first.',
  payload_too_large: 'That file is over 1 MB. Choose a smaller one.',
  unsupported_image: 'That file isn’t a PNG or JPEG we can read. Choose another image.',
  media_unavailable: 'We couldn’t store that image, so nothing has changed. Try again in a moment.',
  dns_record_not_found:
    'We couldn’t find the record yet. Check its name. A new record can take up to a day to appear.',
  dns_record_mismatch:
    'We found the record, but its value is different. Copy the value above and replace it.',
  dns_unavailable:
    'Your domain’s DNS didn’t answer. Nothing has changed, so try again in a few minutes.',
};

function formatRetryDelay(seconds: number | undefined): string {
  if (seconds === undefined) return 'shortly';
  if (seconds < 60) return `in ${formatCount(seconds, 'second')}`;
  const minutes = Math.ceil(seconds / 60);
  return `in ${minutes < 60 ? formatCount(minutes, 'minute') : formatCount(Math.ceil(minutes / 60), 'hour')}`;
}

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return FALLBACK_MESSAGE;
  const staticMessage = ERROR_MESSAGES[error.code] ?? FALLBACK_MESSAGE;
  const retryDelay = formatRetryDelay(error.retryAfterSeconds);
  const { limit = 0, remaining = 0, side_limit, support_email } = error.details;

  switch (error.code) {
    case 'rate_limited':
      return `Too many attempts. Try again ${retryDelay}.`;
    case 'resend_cooldown':
      return `That email was requested a moment ago. You can resend it ${retryDelay}.`;
    case 'daily_email_limit':
      return `You can send ${formatCount(limit, 'email')} a day and have ${formatCount(remaining, 'email')} left. Try again ${retryDelay}. Companies with a confirmed website get the highest limit.`;
    case 'authorization_limit':
      return `This person already has ${limit} pending or active authorizations from your company, which is the limit. Revoke one first.`;
    case 'duplicate_company_name':
      return `This name matches a confirmed company’s. If you work there, ask its admins for an invitation. Otherwise, write to ${support_email}.`;
    case 'unsupported_image':
      if (side_limit) {
        return `That image is over ${formatCount(side_limit, 'pixel')} wide or high. Reduce its size, and try again.`;
      }
      return limit
        ? `That image is over ${formatCount(limit / PIXELS_PER_MEGAPIXEL, 'megapixel')}. Reduce its width and height, and try again.`
        : staticMessage;
    default:
      return staticMessage;
  }
}
