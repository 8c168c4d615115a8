import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { Page } from '../../components/ui/Page';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';

export function NotFoundScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  return (
    <Page>
      <Blank icon="help-outline" title={t(common.missingTitle)} body={t(common.missingBody)}>
        <Button
          kind="lime"
          label={t(common.goHome)}
          onPress={() => navigation.navigate('Tabs', undefined, { pop: true })}
        />
      </Blank>
    </Page>
  );
}
