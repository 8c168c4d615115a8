import { useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent, useState } from 'react';
import { object } from 'yup';
import { useMe } from '../context/account';
import { joinTokenIn } from '../domain/joinCodes';
import { claimsBy, claimsTo, joinLinksFor } from '../domain/queries/roster';
import { joinWords } from '../i18n/joining';
import { prepareQrDecoder } from '../services/qrDecoder';
import { field } from '../types/fields';
import type { EntryClaim, JoinLink } from '../types/roster';
import { useAction, type Action } from './useAction';
import { useCall } from './useCall';
import { useForm, type Form } from './useForm';
import { mapLive, useLiveList, type Live } from './useLive';
import { useNow } from './useNow';

/** The link that works, if there is one. One is issued when there is none at first, and not after a revocation. */
export function useJoinLink(
  clubId: string | null,
  playerId: string | null,
): { links: Live<JoinLink[]>; issue: Action } {
  const now = useNow();
  const stored = useLiveList(joinLinksFor(useMe().id, clubId, playerId), { persist: playerId === null });
  const links = mapLive(stored, (all) => all.filter(({ expiresAt }) => expiresAt > now));
  const issuing = useCall('issueJoinLink', { inline: true });
  const issue = { ...issuing, run: () => issuing.run({ clubId, playerId }) };

  const issueIfNone = useEffectEvent(() => links.data?.length === 0 && issue.run());
  useEffect(() => {
    if (links.status === 'ready') void issueIfNone();
  }, [links.status]);
  return { links, issue };
}

/** The personal links that were used and wait for an answer: a coach's to give, or a player's to get. */
export function useEntryClaims(): Live<EntryClaim[]> {
  const { id, role } = useMe();
  return useLiveList(role === 'coach' ? claimsTo(id) : claimsBy(id));
}

const typedLinkSchema = object({
  link: field.text(500).test('token', joinWords.notACode, (text) => joinTokenIn(text) !== null),
});

export const useTypedLinkForm = (onToken: (token: string) => void): Form<{ link: string }> =>
  useForm({
    initialValues: { link: '' },
    schema: typedLinkSchema,
    onSubmit: async ({ link }) => joinTokenIn(link) ?? link,
    onSaved: onToken,
  });

interface Scanner {
  state: 'off' | 'on' | 'unavailable';
  start: Action;
  giveUp(): void;
}

export function useScanner(): Scanner {
  const [, requestPermission] = useCameraPermissions({ get: false });
  const [state, setState] = useState<Scanner['state']>('off');
  const start = useAction(async () => {
    const [{ granted }] = await Promise.all([requestPermission(), prepareQrDecoder()]);
    setState(granted ? 'on' : 'unavailable');
  });
  return { state, start, giveUp: () => setState('unavailable') };
}
