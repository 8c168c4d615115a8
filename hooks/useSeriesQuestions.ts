import { ask } from '../context/feedback';
import { calendarWords } from '../i18n/calendar';
import { editorWords as words, scopeNames } from '../i18n/classEditor';
import { call } from '../services/call';
import type { Instant } from '../types/basics';
import type { ClassChanges, Scope, Session } from '../types/classes';
import type { Refusal } from '../types/contract';
import { useFormat } from './useFormat';
import { useT } from './useT';

const CLASHES_LISTED = 8;

export function useScopeOptions(): { value: Scope; label: string }[] {
  const t = useT();
  return (['one', 'future'] as const).map((value) => ({ value, label: t(scopeNames[value]) }));
}

/** Asks "this one or all future" of a class that repeats. Undefined if the coach backs out. */
export function useAskScope(): (session: Session) => Promise<Scope | undefined> {
  const t = useT();
  const options = useScopeOptions();
  return async ({ seriesId }) =>
    seriesId ? ask({ title: t(words.scopeTitle), body: t(words.scopeBody), options }) : 'one';
}

type SkippingClashes = <T>(
  save: (skipClashes: boolean) => Promise<T>,
  isWorthAsking: (clashes: Instant[]) => boolean,
) => Promise<T>;

/** Saves. If some dates clash, it names them and offers to save without them; otherwise the refusal stands. */
export function useSkippingClashes(): SkippingClashes {
  const t = useT();
  const format = useFormat();

  function askToSkip(starts: Instant[]): Promise<true | undefined> {
    const unlisted = starts.length - CLASHES_LISTED;
    const more = unlisted > 0 ? [t(calendarWords.more, { count: unlisted })] : [];
    return ask({
      title: t(words.clashTitle),
      body: [t(words.clashBody), ...starts.slice(0, CLASHES_LISTED).map(format.dayTime), ...more].join('\n'),
      options: [{ value: true, label: t(words.skipClashes, { count: starts.length }) }],
    });
  }

  return (save, isWorthAsking) =>
    save(false).catch(async (refusal: Refusal) => {
      const starts = refusal.values.starts as Instant[];
      if (refusal.code === 'clash' && isWorthAsking(starts) && (await askToSkip(starts))) return save(true);
      throw refusal;
    });
}

/** Changes a class. Later dates that clash can be skipped, but not the one in hand. */
export function useChangeClass(): (
  session: Session,
  scope: Scope,
  changes: ClassChanges,
) => Promise<{ count: number }> {
  const skippingClashes = useSkippingClashes();
  return (session, scope, changes) =>
    skippingClashes(
      (skipClashes) => call('updateClass', { sessionId: session.id, scope, changes, skipClashes }),
      (clashes) => scope === 'future' && !clashes.includes(changes.start ?? session.start),
    );
}
