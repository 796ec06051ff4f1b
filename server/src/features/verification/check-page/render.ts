import { Eta } from 'eta';
import type { Response } from 'express';
import { DateTime } from 'luxon';
import { getInitials } from '../../../../shared/initials.ts';
import { RESULT_LABELS, STATUS_LABELS } from '../../../../shared/resultWording.ts';
import { getWebsiteDomain } from '../../../../shared/website.ts';
import { resolveServerPath } from '../../../paths.ts';
import type { PageAssets } from './assets.ts';
import { CAMERA_FAILURES, CONNECTION_FAILURES, OUT_OF_DATE } from './failureContent.ts';
import { renderIcon } from './icons.ts';
import { REPORT_FAILURES, REPORT_SENT } from './reportContent.ts';
import { getAdvice, getNameSize, NOTICES, STATUS_APPEARANCES } from './resultContent.ts';

/** What is known about the request so far. Every template receives it, also after an error. */
interface PageLocals {
  assets: PageAssets;
  /** `/check` or `/check/<domain>`. Every form and link leads here. */
  pagePath: string;
  /** Set on a company's own page. It is empty when the path holds no valid domain. */
  domain?: string;
  company?: { name: string; logoUrl: string | null };
  /** Fills the ID field, so that a correction starts from the verifier's own text. */
  typedId?: string;
  publicId?: string;
}

export type PageResponse = Response<string, PageLocals>;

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

const TEMPLATE_GLOBALS = {
  CAMERA_FAILURES,
  CONNECTION_FAILURES,
  NOTICES,
  OUT_OF_DATE,
  REPORT_FAILURES,
  REPORT_SENT,
  RESULT_LABELS,
  STATUS_APPEARANCES,
  STATUS_LABELS,
  getAdvice,
  getInitials,
  getNameSize,
  getWebsiteDomain,
  renderIcon,
  renderTime,
};

export function sendPage(response: Response, template: string, values: object = {}): void {
  response.send(eta.render(template, { ...TEMPLATE_GLOBALS, ...response.locals, ...values }));
}
