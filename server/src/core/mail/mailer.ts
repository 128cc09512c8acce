export interface Mail {
  from: string;
  /** One recipient: an SMTP send can succeed while some of several recipients are rejected. */
  to: string;
  subject: string;
  html: string;
  text: string;
  icalEvent?: { method: string; content: string };
  attachments?: { filename: string; content: Buffer }[];
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
}
