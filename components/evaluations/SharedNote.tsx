import type { ReactNode } from 'react';
import { hasUnsentEdits } from '../../domain/evaluations';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { sharingWords as words } from '../../i18n/sharing';
import type { Evaluation } from '../../types/evaluations';
import { Note } from '../ui/Note';

/** Tells the coach that the player holds a copy, which edits do not reach. */
export function SharedNote({ evaluation }: { evaluation: Evaluation }): ReactNode {
  const t = useT();
  const format = useFormat();
  if (!evaluation.share) return null;
  const date = format.date(evaluation.share.at);
  return hasUnsentEdits(evaluation) ? (
    <Note tone="warning" text={t(words.editedSince, { date })} />
  ) : (
    <Note tone="success" text={t(words.sharedOn, { date })} />
  );
}
