import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ClosedRequests } from '../../components/availability/ClosedRequests';
import { IncomingRequest } from '../../components/availability/IncomingRequest';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { Section } from '../../components/ui/Panel';
import { Screen } from '../../components/ui/Screen';
import { isUnanswered } from '../../domain/classRequests';
import { byId, grouped } from '../../domain/lists';
import { useClosedRequests, useIncomingRequests } from '../../hooks/useRequests';
import { useT } from '../../hooks/useT';
import { hoursWords } from '../../i18n/availability';
import { requestWords as words } from '../../i18n/requests';
import { OPEN_STATUSES } from '../../types/availability';

const HEADINGS = { pending: words.toAnswer, countered: words.withPlayer };

export function RequestsScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const incoming = useIncomingRequests();
  const requests = byId([...(incoming.data ?? []), ...(useClosedRequests().data ?? [])]);
  const groups = grouped([...requests.values()], ({ status }) => (isUnanswered(status) ? status : 'closed'));
  const closed = groups.get('closed');
  const sections = OPEN_STATUSES.filter((status) => groups.has(status)).map((status) => (
    <Section key={status} title={t(HEADINGS[status])}>
      {groups.get(status)?.map((request) => (
        <IncomingRequest key={request.id} request={request} />
      ))}
    </Section>
  ));
  const blank = (
    <Blank icon="file-tray-outline" title={t(words.emptyTitle)} body={t(words.emptyBody)}>
      <Button label={t(hoursWords.title)} onPress={() => navigation.navigate('WorkingHours')} />
    </Blank>
  );

  return (
    <Screen title={t(words.title)} width="form">
      <Loaded live={incoming}>{() => (sections.length > 0 ? sections : blank)}</Loaded>
      {closed && (
        <Section title={t(words.earlier)}>
          <ClosedRequests requests={closed} />
        </Section>
      )}
    </Screen>
  );
}
