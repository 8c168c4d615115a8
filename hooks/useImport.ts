import { useEffect, useEffectEvent, useState } from 'react';
import { chunked, toggled } from '../domain/lists';
import { call } from '../services/call';
import { pickImportFile, requireImportableSize } from '../services/importFile';
import {
  IMPORT_LIMITS,
  type ImportChoices,
  type ImportedPlayer,
  type ImportPreview,
  type ImportSource,
} from '../types/transfer';
import { useAction, type Action } from './useAction';

/** Enough to send the largest file on mobile data. */
const UPLOAD_TIMEOUT_MS = 60_000;

interface ImportList {
  /** A file's name. Pasted text has none. */
  name?: string;
  source: ImportSource;
}

export interface ImportDraft extends ImportList {
  choices: ImportChoices;
  preview: ImportPreview;
  /** The likely duplicates that the coach wants anyway. */
  keptRows: number[];
}

export interface ImportDrafting {
  draft?: ImportDraft;
  chooseFile: Action;
  paste: Action<[text: string]>;
  correct: Action<[ImportChoices]>;
  toggleRow(row: number): void;
  startOver(): void;
}

/** Everything before the coach confirms. None of it writes. */
export function useImportDraft(): ImportDrafting {
  const [draft, setDraft] = useState<ImportDraft>();

  async function show(list: ImportList | undefined, choices: ImportChoices = {}): Promise<void> {
    if (!list) return;
    const preview = await call('previewImport', { source: list.source, choices }, UPLOAD_TIMEOUT_MS);
    setDraft({ ...list, choices, preview, keptRows: [] });
  }

  return {
    draft,
    chooseFile: useAction(async () => show(await pickImportFile()), { inline: true }),
    paste: useAction(
      (text: string) => {
        requireImportableSize(text.length);
        return show({ source: { text, base64: '' } });
      },
      { inline: true },
    ),
    correct: useAction((choices: ImportChoices) => show(draft, choices)),
    toggleRow: (row) => setDraft(draft && { ...draft, keptRows: toggled(draft.keptRows, row) }),
    startOver: () => setDraft(undefined),
  };
}

export const playersToImport = ({ preview, keptRows }: ImportDraft): ImportedPlayer[] =>
  preview.rows.filter(({ row, duplicate }) => !duplicate || keptRows.includes(row)).map(({ player }) => player);

export interface ImportSaving extends Action {
  savedCount: number;
  finished: boolean;
}

/** Saves in parts. A Retry sends them all again, and the server skips those that it has. */
export function useImportSaving(players: ImportedPlayer[], onFinished: () => void): ImportSaving {
  const [savedCount, setSavedCount] = useState(0);
  const [finished, setFinished] = useState(false);
  const saving = useAction(
    async () => {
      setSavedCount(0);
      for (const part of chunked(players, IMPORT_LIMITS.playersACall)) {
        await call('importPlayers', { players: part });
        setSavedCount((count) => count + part.length);
      }
      setFinished(true);
    },
    { inline: true },
  );

  // After the render in which the screen stops guarding its draft.
  const finish = useEffectEvent(onFinished);
  useEffect(() => {
    if (finished) finish();
  }, [finished]);
  return { ...saving, savedCount, finished };
}
