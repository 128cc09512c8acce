import { getInterviewRange } from '@stylist/domain/interviews/rules';
import { NOTIFICATION_TYPES } from '@stylist/domain/notifications/notification-types';
import { formatDateTimeRange } from '@stylist/domain/text/format';
import type { Language } from '@stylist/domain/text/language';
import createCalendar, { ICalCalendarMethod } from 'ical-generator';
import parseAddresses from 'nodemailer/lib/addressparser';
import type { Transaction } from '../../core/db/database';
import { enqueueJob, type Job } from '../../core/jobs/job';
import { MAIL_MAX_ATTEMPTS, sendMail, type MailContent } from '../../core/mail/send-mail';
import { findUser } from '../auth/get-user';
import type { InterviewRow } from './get-interview';
import { toInterviewEvent } from './interview-event';

function buildInterviewMail(
  interview: InterviewRow & { salonName: string },
  language: Language,
): MailContent {
  const isCancelled = interview.status === 'cancelled';
  const change = interview.revision === 0 ? 'scheduled' : 'moved';
  const title = NOTIFICATION_TYPES[`interview_${isCancelled ? 'cancelled' : change}`][language];
  const { salonName } = interview;
  const timeText = formatDateTimeRange(getInterviewRange(interview), language);
  const path = `/applications/${interview.applicationId}`;
  return {
    ja: {
      subject: `${title}（${salonName}）`,
      paragraphs: [
        `${title}。`,
        `サロン：${salonName}`,
        `日時：${timeText}（日本時間）`,
        ...(isCancelled ? [] : ['開始10分前から、アプリで入室できます。']),
      ],
      link: { label: '応募の状況を開く', path },
    },
    en: {
      subject: `${title}: ${salonName}`,
      paragraphs: [
        `${title}.`,
        `Salon: ${salonName}`,
        `Time: ${timeText} (JST)`,
        ...(isCancelled ? [] : ['The room opens in the app 10 minutes before the start.']),
      ],
      link: { label: 'Open the application', path },
    },
  }[language];
}

/** Mails the interview as it is when the job runs, so a delayed job never sends an outdated time. */
export const sendInterviewMailJob: Job<{ interviewId: string }> = {
  name: 'send_interview_mail',
  maxAttempts: MAIL_MAX_ATTEMPTS,
  async run(deps, { interviewId }) {
    const interview = await deps.db
      .selectFrom('interviews')
      .innerJoin('salons', 'salons.id', 'interviews.salonId')
      .selectAll('interviews')
      .select('salons.name as salonName')
      .where('interviews.id', '=', interviewId)
      .executeTakeFirstOrThrow();
    const recipient = await findUser(deps.db, interview.hairdresserId);
    if (!recipient) return;

    const method =
      interview.status === 'cancelled' ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.REQUEST;
    const [sender] = parseAddresses(deps.config.mailFrom, { flatten: true });
    const calendar = createCalendar({ method });
    calendar.createEvent({
      ...toInterviewEvent(deps, interview, recipient.language),
      organizer: sender && { name: 'Stylist Booking', email: sender.address },
      attendees: [{ email: recipient.email, rsvp: false }],
    });
    await sendMail(deps, recipient, {
      ...buildInterviewMail(interview, recipient.language),
      icalEvent: { method, content: calendar.toString() },
    });
  },
};

export function enqueueInterviewMail(tx: Transaction, interviewId: string): Promise<void> {
  return enqueueJob(tx, sendInterviewMailJob, { interviewId }, interviewId);
}
