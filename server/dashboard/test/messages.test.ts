import { describe, expect, it } from 'vitest';
import { ApiError } from '../src/api/apiError';
import { getErrorMessage } from '../src/lib/errorMessages';
import { getFieldMessages } from '../src/lib/fieldMessages';

function createError(body, retryAfterSeconds = undefined) {
  return new ApiError({ message: 'Technical message', ...body }, retryAfterSeconds);
}

describe('getErrorMessage', () => {
  it.each([
    [undefined, 'shortly'],
    [1, 'in 1 second'],
    [61, 'in 2 minutes'],
    [7200, 'in 2 hours'],
  ])('words a Retry-After of %s as "%s"', (retryAfterSeconds, expected) => {
    const error = createError({ code: 'rate_limited' }, retryAfterSeconds);

    expect(getErrorMessage(error)).toBe(`Too many attempts. Try again ${expected}.`);
  });

  it('states the daily email limit', () => {
    const error = createError({ code: 'daily_email_limit', details: { limit: 500, remaining: 1 } });

    expect(getErrorMessage(error)).toContain('500 emails a day and have 1 email left');
  });

  it.each([
    [{ limit: 25_000_000 }, 'over 25 megapixels'],
    [{ side_limit: 900 }, 'over 900 pixels wide or high'],
  ])('names the limit %o of an image that exceeds it', (details, expected) => {
    const error = createError({ code: 'unsupported_image', details });

    expect(getErrorMessage(error)).toContain(expected);
  });

  it.each([createError({ code: 'internal_error' }), new TypeError('Technical message')])(
    'never shows the technical message of %s',
    (error) => {
      expect(getErrorMessage(error)).toBe(
        'Something went wrong on our side. Try again in a moment.',
      );
    },
  );
});

describe('getFieldMessages', () => {
  it('returns a message for each refused field', () => {
    const error = createError({
      code: 'validation_failed',
      field_errors: { role: 'too_long', expires_at: 'in_past' },
    });

    expect(getFieldMessages(error)).toEqual({
      role: 'Use at most 60 characters.',
      expires_at: 'Choose a date and time in the future.',
    });
  });

  it('assigns invalid_code to the code field', () => {
    expect(getFieldMessages(createError({ code: 'invalid_code' }))).toEqual({
      code: expect.stringContaining('wrong or has expired'),
    });
  });
});
