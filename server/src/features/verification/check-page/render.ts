import { Eta } from 'eta';
import { DateTime } from 'luxon';
import type { ErrorCode } from '../../../lib/errors.ts';
import { resolveServerPath } from '../../../paths.ts';
import { getWebsiteDomain } from '../../companies/profile/website.ts';
import type { Verification } from '../verify.ts';
import { LOGO_URL, SCRIPT, STYLES } from './assets.ts';
import { describeInvalidId, getFailure, OUT_OF_DATE } from './failureContent.ts';
import { renderIcon } from './icons.ts';
import { getInitials } from './initials.ts';
import { getAdvice, getNameSize, STATUS_APPEARANCES } from './resultContent.ts';

const MAX_ECHOED_ID_LENGTH = 64;

// public/scripts/localTimes.js has the same formats for the viewer's locale and time zone.
const UTC_FORMATS = {
  date: "DD '(UTC)'",
  dateTime: "DD, t 'UTC'",
  checkTime: "'on' DD 'at' tt 'UTC'",
};

const eta = new Eta({
  views: resolveServerPath('templates/check'),
  cache: true,
  rmWhitespace: true,
});

function renderTime(date: Date, format: keyof typeof UTC_FORMATS): string {
  const time = DateTime.fromJSDate(date).toUTC().setLocale('en-US');
  const text = time.toFormat(UTC_FORMATS[format]);
  return `<time datetime="${date.toISOString()}" data-format="${format}">${text}</time>`;
}

const HELPERS = { getAdvice, getInitials, getNameSize, getWebsiteDomain, renderIcon, renderTime };

function renderPage(template: keyof typeof STYLES, values: object): string {
  const assets = { style: STYLES[template].content, script: SCRIPT.content, logoUrl: LOGO_URL };
  return eta.render(template, { ...HELPERS, ...assets, ...values });
}

export function renderHomePage(): string {
  return renderPage('home', { typedId: '' });
}

export function renderInvalidIdPage(typedId: string): string {
  return renderPage('home', {
    typedId: typedId.slice(0, MAX_ECHOED_ID_LENGTH),
    fieldError: describeInvalidId(typedId),
  });
}

export function renderFailurePage(code: ErrorCode, publicId: string): string {
  return renderPage('failure', { publicId, failure: getFailure(code, publicId) });
}

export function renderResultPage(result: Verification): string {
  return renderPage('result', {
    result,
    publicId: result.public_id,
    appearance: STATUS_APPEARANCES[result.effective_status],
    outOfDateFailure: OUT_OF_DATE,
  });
}
