import { Eta } from 'eta';
import type { MailMessage } from '../../adapters/mailTransport.ts';
import { resolveServerPath } from '../../paths.ts';

interface MailLink {
  label: string;
  url: string;
}

export interface MailSection extends MailLink {
  items: MailLink[];
}

/** Plain text throughout. The HTML template escapes every value. */
export interface MailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  code?: string;
  details?: { label: string; value: string }[];
  steps?: string[];
  sections?: MailSection[];
  links?: MailLink[];
  footnote: string;
}

const eta = new Eta({ views: resolveServerPath('templates/mail'), cache: true });
const LOGO_IMAGE = { cid: 'logo@sentby', path: resolveServerPath('templates/mail/logo.png') };

/** Names only a confirmed domain, because mail clients turn any domain into a link. */
export function describeWebsite(verifiedDomain: string | null): string {
  return verifiedDomain ? `${verifiedDomain} · confirmed` : 'Not confirmed';
}

function renderLinks(links: MailLink[] = []): string {
  return links.map(({ label, url }) => `${label}: ${url}`).join('\n');
}

function renderText(content: MailContent): string {
  const blocks = [
    content.heading,
    ...content.paragraphs,
    content.code,
    content.details?.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    content.steps?.map((step, index) => `${index + 1}. ${step}`).join('\n'),
    ...(content.sections ?? []).map((section) => renderLinks([section, ...section.items])),
    renderLinks(content.links),
    content.footnote,
  ];
  return blocks.filter(Boolean).join('\n\n');
}

export function renderMail(recipient: string, content: MailContent): MailMessage {
  return {
    to: recipient,
    subject: content.subject,
    html: eta.render('message', { ...content, logoCid: LOGO_IMAGE.cid }),
    text: renderText(content),
    inlineImages: [LOGO_IMAGE],
  };
}
