import type { ReactNode } from 'react';
import type { Live } from '../../hooks/useLive';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { Blank, Spinner } from './Blank';
import { Button } from './Button';
import { Note } from './Note';
import { Screen } from './Screen';

interface LoadedProps<T> {
  live: Live<T | null>;
  /** Where the children are a whole screen: the title to show until they can. */
  screenTitle?: string;
  /** For one section of a screen: a line instead of a full state. */
  compact?: boolean;
  children(data: T): ReactNode;
}

const STATES = {
  ready: { icon: 'help-outline', title: common.missingTitle, body: common.missingBody },
  offline: { icon: 'cloud-offline-outline', title: common.noConnection, body: common.notOnDevice },
  failed: { icon: 'alert-circle-outline', title: common.loadFailed, body: common.loadFailedBody },
} as const;

/** Shows live data, or else its loading, offline, failed or missing state. */
export function Loaded<T>({ live, screenTitle, compact, children }: LoadedProps<T>): ReactNode {
  if (live.data !== undefined && live.data !== null) return children(live.data);
  const state = <NotLoaded live={live} compact={compact} />;
  return screenTitle ? <Screen title={screenTitle}>{state}</Screen> : state;
}

function NotLoaded({ live: { status, retry }, compact }: { live: Live<unknown>; compact?: boolean }): ReactNode {
  const t = useT();
  if (status === 'loading') return <Spinner />;
  const { icon, title, body } = STATES[status];
  const action = status === 'failed' ? { label: t(common.retry), run: retry } : undefined;
  if (compact) return <Note icon={icon} text={t(action ? title : body)} action={action} />;
  return (
    <Blank icon={icon} title={t(title)} body={t(body)}>
      {action && <Button label={action.label} onPress={retry} />}
    </Blank>
  );
}
