import { classPath, playerPath } from '../../domain/appPaths';
import { placeLabel } from '../../domain/sessions';
import { DAY, HOUR } from '../../types/basics';
import type { Session } from '../../types/classes';
import { NOTICE_LIMITS, type Notice } from '../../types/notices';
import { createFormat } from '../../utils/format';
import { dotted } from '../../utils/labels';
import type { Academy } from './academy';

type Words = Pick<Notice, 'topic' | 'title' | 'body' | 'link'> & Partial<Notice>;

export function addNotices(academy: Academy): void {
  const format = createFormat({ language: 'en', zone: academy.zone });
  const tell = (username: string, hoursAgo: number, words: Words): Notice =>
    academy.add('notices', {
      id: academy.id(`notice-${academy.all('notices').length}`),
      userId: academy.id(username),
      sessionIds: [],
      createdAt: academy.now - hoursAgo * HOUR,
      read: hoursAgo > 24,
      purgeAt: new Date(academy.now + NOTICE_LIMITS.keptDays * DAY),
      ...words,
    });
  const about = (session: Session): Pick<Notice, 'body' | 'link' | 'sessionIds'> => ({
    body: dotted(`${format.day(session.start)}, ${format.timeRange(session)}`, placeLabel(session.place)),
    link: classPath(session.id),
    sessionIds: [session.id],
  });

  const next = academy.get('sessions', 'class-next');
  tell('ana', 70, { ...about(next), topic: 'class', title: `Carla Ruiz added you to ${next.title}` });

  const canceled = academy.get('sessions', 'class-canceled');
  const cancellation: Words = {
    ...about(canceled),
    topic: 'cancellation',
    title: `Carla Ruiz canceled ${canceled.title}`,
    body: `${about(canceled).body}\nReason: ${canceled.cancelReason}`,
  };
  tell('ana', 2, cancellation);
  tell('elena', 2, cancellation);
  tell('joao', 2, { ...cancellation, read: true });
  canceled.cancelSeenBy = [academy.id('player-1')];

  const newcomer = academy.get('players', 'player-5');
  tell('carla', 30, {
    topic: 'player',
    title: `${newcomer.name} has joined`,
    body: 'They can now see their classes and message you.',
    link: playerPath(newcomer.id),
  });
}
