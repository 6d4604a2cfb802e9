import { ApiError } from '../../services/api/ApiError';
import { formatCount } from '../../utils/format';

function describeWait(waitSec: number): string {
  if (waitSec < 90) {
    return formatCount(waitSec, 'second');
  }
  return waitSec < 5400
    ? formatCount(Math.ceil(waitSec / 60), 'minute')
    : formatCount(Math.ceil(waitSec / 3600), 'hour');
}

export function describeSignInError(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return 'Something went wrong on this device. Try again.';
  }
  switch (error.code) {
    case 'invalid_code':
      return 'That code isn’t right. Check the email and try again.';
    case 'expired_code':
      return 'That code has expired. Send a new one.';
    case 'invalid_request':
      return 'Check your email address and try again.';
    case 'rate_limited':
      return `Too many codes requested. Try again in ${describeWait(error.retryAfterSec ?? 60)}.`;
    case 'mail_unavailable':
      return 'We couldn’t send the email. Try again in a moment.';
    case 'unreachable':
      return 'Can’t reach Aim36. Check your connection. You can keep studying offline.';
    default:
      return 'Aim36 isn’t available right now. Try again in a moment.';
  }
}
