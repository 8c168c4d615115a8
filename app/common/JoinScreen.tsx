import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { JoinConfirmation } from '../../components/roster/JoinConfirmation';
import { QrScanner } from '../../components/roster/QrScanner';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { TextBox } from '../../components/ui/TextBox';
import { useTypedLinkForm } from '../../hooks/useJoining';
import { useParams } from '../../hooks/useParams';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { joinWords as words } from '../../i18n/joining';

export function JoinScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { token } = useParams<'Join'>();
  const show = (next?: string): void => navigation.navigate('Join', { token: next });
  const form = useTypedLinkForm(show);
  return (
    <Screen title={t(words.title)} width="form">
      {token ? (
        <JoinConfirmation token={token} onStartOver={show} />
      ) : (
        <>
          <QrScanner onToken={show} />
          <TextBox
            label={t(words.linkOrCode)}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={form.submit}
            {...form.bind('link')}
          />
          <Button label={t(common.continue)} onPress={form.submit} />
        </>
      )}
    </Screen>
  );
}
