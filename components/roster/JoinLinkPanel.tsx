import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useMe } from '../../context/account';
import { askFirst } from '../../context/feedback';
import { joinPath } from '../../domain/appPaths';
import { shortCodeOf } from '../../domain/joinCodes';
import { adapters } from '../../hooks/device';
import { useCall } from '../../hooks/useCall';
import { useFormat } from '../../hooks/useFormat';
import { useJoinLink } from '../../hooks/useJoining';
import { useShare } from '../../hooks/useShare';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { linkWords as words } from '../../i18n/joining';
import { corner, palettes } from '../../theme/tokens';
import type { JoinLink } from '../../types/roster';
import { Spinner } from '../ui/Blank';
import { Button } from '../ui/Button';
import { Loaded } from '../ui/Loaded';
import { FailureNote, Note } from '../ui/Note';
import { Column, Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';

/** A join link with its QR code, short code, copy, share and revoke: the coach's own, a club's, or a player's personal one. */
export function JoinLinkPanel({ clubId, playerId }: { clubId?: string; playerId?: string }): ReactNode {
  const t = useT();
  const { links, issue } = useJoinLink(clubId ?? null, playerId ?? null);
  const missing = issue.busy ? (
    <Spinner />
  ) : (
    <Column>
      {issue.failure ? <FailureNote failure={issue.failure} /> : <Note text={t(words.noLink)} />}
      <Button kind="lime" icon="qr-code-outline" label={t(words.create)} onPress={issue.run} />
    </Column>
  );
  return (
    <Loaded live={links} compact>
      {([link]) => (link ? <ActiveLink link={link} /> : missing)}
    </Loaded>
  );
}

function ActiveLink({ link }: { link: JoinLink }): ReactNode {
  const t = useT();
  const { name } = useMe();
  const format = useFormat();
  const { copy, share } = useShare();
  const revocation = useCall('revokeJoinLink');
  const url = adapters().settings.webOrigin + joinPath(link.id);
  const shared = link.clubId ? words.club : words.open;

  const revoke = async (): Promise<unknown> =>
    (await askFirst({ title: t(words.revoke), body: t(words.revokeBody), action: t(words.revoke) })) &&
    revocation.run({ token: link.id });

  return (
    <Column>
      <Txt kind="secondary" centred>
        {t(link.playerId ? words.personal : shared)}
      </Txt>
      <View accessible role="img" aria-label={t(words.qrCode)} style={styles.paper}>
        <QRCode value={url} size={168} />
      </View>
      <Txt kind="title" centred selectable style={styles.code}>
        {shortCodeOf(link.id)}
      </Txt>
      <Column gap="none">
        <Line>
          <Button grow icon="copy-outline" label={t(words.copy)} onPress={() => copy(url)} />
          <Button
            grow
            kind="lime"
            icon="share-outline"
            label={t(common.share)}
            onPress={() => share(t(words.message, { name, url }))}
          />
        </Line>
        <Line>
          <Txt kind="caption" grow>
            {t(words.until, { date: format.date(link.expiresAt) })}
          </Txt>
          <Button kind="link" small label={t(words.revoke)} busy={revocation.busy} onPress={revoke} />
        </Line>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Scanners need dark on light, with a clear margin, in either theme.
  paper: { alignSelf: 'center', padding: 20, borderRadius: corner.l, backgroundColor: palettes.daylight.card },
  code: { letterSpacing: 3 },
});
