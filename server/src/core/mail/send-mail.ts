import type { Language } from '@stylist/domain/text/language';
import { htmlEscape } from 'escape-goat';
import type { Deps } from '../deps';
import type { Mail } from './mailer';

/** With exponential back-off, the last attempt is about a day after the first. */
export const MAIL_MAX_ATTEMPTS = 14;

export interface Recipient {
  email: string;
  language: Language;
}

/** All fields are plain text. `sendMail` escapes them. */
export interface MailContent extends Pick<Mail, 'icalEvent' | 'attachments'> {
  subject: string;
  paragraphs: string[];
  /** `path` is an app route. */
  link?: { label: string; path: string };
}

/** An SMTP reply can quote the recipient, and a job's error is logged and stored in the queue. */
function rethrowWithoutAddresses(error: unknown): never {
  const message = error instanceof Error ? error.message : String(error);
  throw new Error(message.replace(/\S+@\S+/g, '[address]'));
}

export function sendMail(deps: Deps, recipient: Recipient, content: MailContent): Promise<void> {
  const { paragraphs, link, ...mail } = content;
  const htmlParts = paragraphs.map((paragraph) => htmlEscape`<p>${paragraph}</p>`);
  const textParts = [...paragraphs];
  if (link) {
    const url = deps.config.publicUrl + link.path;
    htmlParts.push(htmlEscape`<p><a href="${url}">${link.label}</a></p>`);
    textParts.push(`${link.label}\n${url}`);
  }
  return deps.mailer
    .send({
      ...mail,
      from: deps.config.mailFrom,
      to: recipient.email,
      html: `<!doctype html><html lang="${recipient.language}"><body style="font-family:sans-serif;line-height:1.7">${htmlParts.join('')}</body></html>`,
      text: textParts.join('\n\n'),
    })
    .catch(rethrowWithoutAddresses);
}
