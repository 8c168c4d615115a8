import type { ReactNode } from 'react';
import type { Action } from '../../hooks/useAction';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { newThreadWords as words } from '../../i18n/messages';
import type { CallInput, CallResult } from '../../types/calls';
import { Button } from '../ui/Button';
import { FailureNote, Note } from '../ui/Note';
import { RowPanel } from '../ui/Panel';
import { Portrait } from '../ui/Portrait';
import { Row } from '../ui/Row';
import { Txt } from '../ui/Txt';

interface UsernameSearchProps {
  username: string;
  search: Action<[CallInput<'findUser'>]>;
  /** Undefined until this username has been searched for. */
  found?: CallResult<'findUser'>;
  opening: Action<[CallInput<'openThreadByUsername'>]>;
}

/** Searches are limited, so one is made only when it is asked for. */
export function UsernameSearch({ username, search, found, opening }: UsernameSearchProps): ReactNode {
  const t = useT();
  if (!username || username.includes(' ')) return <Txt kind="caption">{t(words.findHint)}</Txt>;
  if (found === null) return <Note text={t(words.nobody, { username })} />;
  if (!found)
    return (
      <>
        <Button
          icon="search-outline"
          label={t(words.find, { username })}
          busy={search.busy}
          onPress={() => search.run({ username })}
        />
        <FailureNote failure={search.failure} />
      </>
    );
  return (
    <RowPanel>
      <Row
        leading={<Portrait name={found.name} />}
        title={found.name}
        subtitle={`@${found.username}`}
        value={opening.busy ? t(common.loading) : undefined}
        onPress={() => opening.run({ username })}
      />
    </RowPanel>
  );
}
