import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { ReactNode } from 'react';
import { ageOn } from '../../domain/age';
import { dialable } from '../../domain/players';
import { dateOf } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useNotifySwitches } from '../../hooks/usePlayerEditing';
import { useOpenOrCopy } from '../../hooks/useShare';
import { useT } from '../../hooks/useT';
import { playerProfileWords as words } from '../../i18n/players';
import type { Player } from '../../types/roster';
import { SwitchRow } from '../ui/ChoiceRows';
import { IconButton } from '../ui/IconButton';
import { RowPanel, Section } from '../ui/Panel';
import { Row } from '../ui/Row';

export function ContactCard({ player, onEdit }: { player: Player; onEdit(): void }): ReactNode {
  const t = useT();
  const now = useNow();
  const format = useFormat();
  const openOrCopy = useOpenOrCopy();
  const switches = useNotifySwitches(player);
  const { email, phone, birthDate, userId } = player;
  const number = dialable(phone);
  const open = (url: string, detail: string) => () => openOrCopy(url, detail);

  const phoneButtons = (
    <>
      <IconButton icon="call-outline" label={t(words.call)} onPress={open(`tel:${number}`, phone)} />
      {number.startsWith('+') && (
        <IconButton
          icon="logo-whatsapp"
          tone="success"
          label={t(words.whatsApp)}
          onPress={open(`https://wa.me/${number.slice(1)}`, phone)}
        />
      )}
    </>
  );
  const mailbox = email.split('@').map(encodeURIComponent).join('@');
  const mailButton = (
    <IconButton icon="mail-outline" label={t(words.sendEmail)} onPress={open(`mailto:${mailbox}`, email)} />
  );

  return (
    <Section title={t(words.contact)}>
      <RowPanel>
        {phone ? (
          <Row title={parsePhoneNumberFromString(number)?.formatInternational() ?? phone} controls={phoneButtons} />
        ) : null}
        {email ? <Row title={email} controls={mailButton} /> : null}
        {!phone && !email && <Row icon="add" title={t(words.addContact)} onPress={onEdit} />}
        {birthDate ? (
          <Row
            title={format.date(birthDate)}
            value={t(words.age, { age: ageOn(birthDate, dateOf(now, format.zone)) })}
          />
        ) : null}
        <SwitchRow
          title={t(words.notifyEmail)}
          subtitle={email ? undefined : t(words.needsEmail)}
          disabled={!email}
          value={player.notifyEmail && email !== ''}
          onChange={(notifyEmail) => void switches.run({ notifyEmail })}
        />
        <SwitchRow
          title={t(words.notifyPush)}
          subtitle={userId ? undefined : t(words.needsAccount)}
          disabled={!userId}
          value={player.notifyPush && userId !== null}
          onChange={(notifyPush) => void switches.run({ notifyPush })}
        />
      </RowPanel>
    </Section>
  );
}
