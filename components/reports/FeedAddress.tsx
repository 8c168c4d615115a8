import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { askFirst } from '../../context/feedback';
import { useAction } from '../../hooks/useAction';
import { useCall } from '../../hooks/useCall';
import { useShare } from '../../hooks/useShare';
import { useT } from '../../hooks/useT';
import { feedWords as words } from '../../i18n/reports';
import type { Phrase } from '../../types/basics';
import { Button } from '../ui/Button';
import { Panel, RowPanel, Section } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';

/** Android has no app of its own for `webcal:` links. */
const CAN_SUBSCRIBE = Platform.OS !== 'android';

export function FeedAddress({ url }: { url: string }): ReactNode {
  const t = useT();
  const { copy } = useShare();
  const subscribing = useAction(() => Linking.openURL(url.replace(/^https?/, 'webcal')));
  const renewal = useCall('issueCalendarFeed');
  const revocation = useCall('revokeCalendarFeed');
  const mayRevoke = (action: Phrase): Promise<boolean> =>
    askFirst({ title: t(words.revokeTitle), body: t(words.revokeBody), action: t(action) });

  return (
    <>
      <Section title={t(words.address)} hint={t(words.privacy)}>
        <Panel>
          <Txt kind="secondary" selectable>
            {url}
          </Txt>
          {CAN_SUBSCRIBE && (
            <Button kind="lime" icon="calendar-outline" label={t(words.subscribe)} onPress={subscribing.run} />
          )}
          <Button
            kind={CAN_SUBSCRIBE ? 'plain' : 'lime'}
            icon="copy-outline"
            label={t(words.copy)}
            onPress={() => copy(url)}
          />
        </Panel>
      </Section>
      <Section title={t(words.where)} hint={t(words.delay)}>
        <RowPanel>
          <Row icon="logo-google" title="Google Calendar" subtitle={t(words.google)} />
          <Row icon="logo-microsoft" title="Outlook" subtitle={t(words.outlook)} />
        </RowPanel>
      </Section>
      <Line wrap>
        <Button
          grow
          label={t(words.renew)}
          busy={renewal.busy}
          onPress={async () => (await mayRevoke(words.renew)) && renewal.run({})}
        />
        <Button
          grow
          kind="danger"
          label={t(words.turnOff)}
          busy={revocation.busy}
          onPress={async () => (await mayRevoke(words.turnOff)) && revocation.run({})}
        />
      </Line>
    </>
  );
}
