import { Eta } from 'eta';
import { DateTime } from 'luxon';
import { getInitials } from '../../../../shared/initials.ts';
import { RESULT_ADVICE, RESULT_LABELS, STATUS_LABELS } from '../../../../shared/resultWording.ts';
import { getWebsiteDomain } from '../../../../shared/website.ts';
import type { ErrorCode } from '../../../lib/errors.ts';
import { resolveServerPath } from '../../../paths.ts';
import type { Verification } from '../verify.ts';
import type { PageAssets } from './assets.ts';
import { describeInvalidId, getFailure, OUT_OF_DATE } from './failureContent.ts';
import { renderIcon } from './icons.ts';
import { getAdvice, getNameSize, STATUS_APPEARANCES } from './resultContent.ts';

const MAX_ECHOED_ID_LENGTH = 64;

// public/scripts/localTimes.ts has the same formats for the viewer's locale and time zone.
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
const WORDING = { RESULT_ADVICE, RESULT_LABELS, STATUS_LABELS };

function renderPage(assets: PageAssets, template: string, values: object): string {
  return eta.render(template, { ...HELPERS, ...WORDING, assets, ...values });
}

export function renderHomePage(assets: PageAssets): string {
  return renderPage(assets, 'home', { typedId: '' });
}

export function renderInvalidIdPage(assets: PageAssets, typedId: string): string {
  return renderPage(assets, 'home', {
    typedId: typedId.slice(0, MAX_ECHOED_ID_LENGTH),
    fieldError: describeInvalidId(typedId),
  });
}

export function renderFailurePage(assets: PageAssets, code: ErrorCode, publicId: string): string {
  return renderPage(assets, 'failure', { publicId, failure: getFailure(code, publicId) });
}

export function renderResultPage(assets: PageAssets, result: Verification): string {
  return renderPage(assets, 'result', {
    result,
    publicId: result.public_id,
    appearance: STATUS_APPEARANCES[result.effective_status],
    outOfDateFailure: OUT_OF_DATE,
  });
}
