import { inThread, partnerIn } from '../../../domain/threads';
import { refusals } from '../../../i18n/problems';
import { DAY } from '../../../types/basics';
import { refusal } from '../../../types/contract';
import { MESSAGE_LIMITS, type MessageReport, type messagesCalls } from '../../../types/messages';
import type { Handler } from '../core/callable';
import { composeMail } from '../core/letter';
import { digest } from '../core/secrets';
import { throttle } from '../core/throttle';
import { queueParcel } from '../notices/parcels';

const REPORTS_KEPT = 365 * DAY;

/** For the moderator's email and the operator's terminal. Quoting keeps people's text apart from ours. */
export const describeReport = (report: MessageReport): string[] => [
  `@${report.reporterUsername} reported @${report.authorUsername} (${report.reason}) at ${new Date(report.createdAt).toISOString()}`,
  `Message, sent at ${new Date(report.sentAt).toISOString()}: ${JSON.stringify(report.text)}`,
  ...(report.details ? [`Details: ${JSON.stringify(report.details)}`] : []),
];

export const reportMessage: Handler<typeof messagesCalls.reportMessage> = async (input, call) => {
  const { me, db, now, settings, transact } = call;
  const [thread, message] = await Promise.all([
    db.need('threads', input.threadId),
    db.need('messages', { parent: inThread(input.threadId), id: input.messageId }),
  ]);
  if (!thread.memberIds.includes(me.id) || message.authorId === me.id) throw refusal(refusals, 'notFound');
  await throttle(call, `report/${me.id}`, { most: MESSAGE_LIMITS.reportsADay, per: DAY });

  const report: MessageReport = {
    ...input,
    id: digest(`${thread.id}/${message.id}`),
    reporterId: me.id,
    reporterUsername: me.username,
    authorId: message.authorId,
    authorUsername: partnerIn(thread, me.id).username,
    text: message.text,
    sentAt: message.sentAt,
    createdAt: now,
    purgeAt: new Date(now + REPORTS_KEPT),
  };
  const mail = composeMail({
    to: settings.moderatorEmail,
    language: 'en',
    subject: `Reported message from @${report.authorUsername}`,
    paragraphs: [
      ...describeReport(report),
      `To suspend its author: npm run moderate -- suspend ${report.authorUsername}`,
    ],
  });
  await transact(async (tx) => {
    if (await tx.get('messageReports', report.id)) return;
    tx.set('messageReports', report);
    queueParcel(tx, { address: mail.to, content: { mail }, userId: null });
  });
};
