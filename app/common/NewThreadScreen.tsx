import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { UsernameSearch } from '../../components/messages/UsernameSearch';
import { Loaded } from '../../components/ui/Loaded';
import { LongList } from '../../components/ui/LongList';
import { Portrait } from '../../components/ui/Portrait';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { SearchBox } from '../../components/ui/SearchBox';
import { Txt } from '../../components/ui/Txt';
import { useMe } from '../../context/account';
import { fold, searchFor } from '../../domain/text';
import { useCall } from '../../hooks/useCall';
import { useT } from '../../hooks/useT';
import { useContacts, type Contact } from '../../hooks/useThreads';
import { common } from '../../i18n/common';
import { newThreadWords as words } from '../../i18n/messages';
import { space } from '../../theme/tokens';
import type { CallResult } from '../../types/calls';
import { typedUsername } from '../../types/messages';

export function NewThreadScreen(): ReactNode {
  const t = useT();
  const { role } = useMe();
  const navigation = useNavigation();
  const contacts = useContacts();
  const [typed, setTyped] = useState('');
  const [chosenId, setChosenId] = useState<string>();
  const [answer, setAnswer] = useState<{ username: string; found: CallResult<'findUser'> }>();
  const username = typedUsername.cast(typed);

  const onDone = (thread: { threadId: string }): void => navigation.dispatch(StackActions.replace('Thread', thread));
  const openingContact = useCall('openThread', { onDone });
  const openingFound = useCall('openThreadByUsername', { onDone });
  const search = useCall('findUser', { inline: true, onDone: (found, asked) => setAnswer({ ...asked, found }) });

  const matches = searchFor(username);
  const shown = contacts.data?.filter(({ name }) => matches(fold(name))) ?? [];
  const renderContact = ({ item: { userId, name, photoUrl } }: { item: Contact }) => (
    <Row
      leading={<Portrait name={name} photoUrl={photoUrl} />}
      title={name}
      value={openingContact.busy && userId === chosenId ? t(common.loading) : undefined}
      onPress={() => {
        setChosenId(userId);
        return openingContact.run({ userId });
      }}
    />
  );

  return (
    <Screen title={t(words.title)} width="form" fixed>
      <SearchBox
        label={t(words.search)}
        value={typed}
        onChange={setTyped}
        onSubmit={() => username && search.run({ username })}
      />
      <UsernameSearch
        username={username}
        search={search}
        found={answer?.username === username ? answer.found : undefined}
        opening={openingFound}
      />
      {shown.length > 0 && (
        <Txt kind="label" role="heading" aria-level={2} style={{ marginTop: space.l }}>
          {t(role === 'coach' ? words.myPlayers : words.myCoaches)}
        </Txt>
      )}
      <Loaded live={contacts}>
        {() => <LongList data={shown} keyExtractor={({ userId }) => userId} renderItem={renderContact} />}
      </Loaded>
    </Screen>
  );
}
