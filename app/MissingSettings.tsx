import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { Surface } from '../components/shell/Surface';
import { Blank } from '../components/ui/Blank';
import { useT } from '../hooks/useT';
import { common } from '../i18n/common';

/** Stands in for the app in a build that was made without its settings. */
export function MissingSettings({ names }: { names: string[] }): ReactNode {
  const t = useT();
  useEffect(() => void hideAsync(), []);
  return (
    <Surface>
      <Blank
        icon="construct-outline"
        title={t(common.notConfigured)}
        body={t(common.notConfiguredBody, { names: names.join(', ') })}
      />
    </Surface>
  );
}
