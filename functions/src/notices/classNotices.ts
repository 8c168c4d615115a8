import { classPath } from '../../../domain/appPaths';
import { classNewsOf, type ClassNews } from '../../../domain/classNews';
import { placeLabel } from '../../../domain/sessions';
import { classNoticeLines as words, classNoticeTitles, inAnyLanguage } from '../../../i18n/classNotices';
import type { Account } from '../../../types/accounts';
import type { Session } from '../../../types/classes';
import type { NoticeDraft, NoticeLine } from '../../../types/notices';
import { dotted } from '../../../utils/labels';
import type { Listeners } from '../core/context';
import { notify } from '../core/notify';

const DATES_LISTED = 4;

/** When and where a class is. A list of several also gives their titles. */
export const sessionLine = ({ title, start, end, place }: Session, withTitle = false): NoticeLine => ({
  phrase: inAnyLanguage(dotted(withTitle && '{{title}}', '{{when}}', place && '{{place}}')),
  values: { title, when: { span: { start, end } }, place: placeLabel(place) },
});

function linesOf(news: ClassNews[], isMixed: boolean): NoticeLine[] {
  const lines = news.slice(0, DATES_LISTED).flatMap(({ kind, before, after }): NoticeLine[] => {
    if (kind === 'removed' && before) {
      const line = sessionLine(before, news.length > 1);
      return [isMixed ? { phrase: words.without, values: { when: { lines: [line] } } } : line];
    }
    if (kind === 'moved' && before && news.length === 1)
      return [sessionLine(after), { phrase: words.was, values: { when: { lines: [sessionLine(before)] } } }];
    return [sessionLine(after, news.length > 1)];
  });
  const rest = news.slice(DATES_LISTED);
  const last = rest.at(-1)?.after;
  return last ? [...lines, { phrase: words.more, values: { count: rest.length, day: { day: last.start } } }] : lines;
}

function draftOf(first: ClassNews, news: ClassNews[], coach: Account): Omit<NoticeDraft, 'to'> {
  const kind = news.every((item) => item.kind === first.kind) ? first.kind : 'mixed';
  const { id, title, cancelReason: reason } = first.after;
  const isLeaving = coach.status === 'closing';
  const lines = linesOf(news, kind === 'mixed');
  if (reason) lines.push({ phrase: words.reason, values: { reason } });
  if (isLeaving) lines.push({ phrase: words.coachLeft, values: {} });
  return {
    topic: kind === 'canceled' ? 'cancellation' : 'class',
    title: classNoticeTitles[kind],
    body: inAnyLanguage('{{lines}}'),
    values: { coach: coach.name, title, count: news.length, lines: { lines } },
    // A player cannot open a class that they are no longer in, or that goes with its coach.
    link: isLeaving || first.kind === 'removed' ? '/calendar' : classPath(id),
    sessionIds: news.map(({ after }) => after.id),
    senderId: coach.id,
  };
}

export const announceChanges: Listeners['sessionsChanged'] = async ({ changes, announce }, tx) => {
  const groups = announce ? classNewsOf(changes, tx.now) : [];
  const coaches = new Map<string, Account>();
  for (const { playerIds, news } of groups) {
    const [first] = news;
    if (!first) continue;
    const coach = coaches.get(first.after.coachId) ?? (await tx.need('users', first.after.coachId));
    coaches.set(coach.id, coach);
    await notify(tx, { ...draftOf(first, news, coach), to: playerIds.map((playerId) => ({ playerId })) });
  }
};
