import { useState, type ReactNode } from 'react';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { Button } from '../ui/Button';
import { RowPanel } from '../ui/Panel';

const SHOWN_AT_FIRST = 6;
const STEP = 100;

/** A card of rows from a list that may hold thousands, inside something that already scrolls. */
export function FirstRows<T>({ items, children }: { items: T[]; children(item: T): ReactNode }): ReactNode {
  const t = useT();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <>
      <RowPanel>{items.slice(0, shown).map(children)}</RowPanel>
      {items.length > shown && <Button kind="link" label={t(common.showMore)} onPress={() => setShown(shown + STEP)} />}
    </>
  );
}
