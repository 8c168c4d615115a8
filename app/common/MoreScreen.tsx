import { createElement, type ReactNode } from 'react';
import { FirstSteps } from '../../components/accounts/FirstSteps';
import { OperatorLinks } from '../../components/accounts/OperatorLinks';
import { SignOutButton } from '../../components/accounts/SignOutButton';
import { TabScreen } from '../../components/shell/TabScreen';
import { RowPanel, Section } from '../../components/ui/Panel';
import { useMe } from '../../context/account';
import { grouped } from '../../domain/lists';
import { useT } from '../../hooks/useT';
import { menuGroups, tabNames } from '../../i18n/common';
import { dotted } from '../../utils/labels';
import { menuFor } from '../routes';

export function MoreScreen(): ReactNode {
  const t = useT();
  const me = useMe();
  const entriesOf = grouped(menuFor(me.role), ({ group }): string => group);
  return (
    <TabScreen title={t(tabNames.More)} subtitle={dotted(me.name, `@${me.username}`)} width="form">
      <FirstSteps />
      {Object.entries(menuGroups)
        .filter(([group]) => entriesOf.has(group))
        .map(([group, title]) => (
          <Section key={group} title={t(title)}>
            <RowPanel>{entriesOf.get(group)?.map(({ row }, key) => createElement(row(), { key }))}</RowPanel>
          </Section>
        ))}
      <SignOutButton />
      <OperatorLinks />
    </TabScreen>
  );
}
