import { useState, type ReactNode } from 'react';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { Button } from '../ui/Button';
import { RowPanel } from '../ui/Panel';

const STEP = 100;

interface FirstRowsProps<T> {
  items: T[];
  shownAtFirst?: number;
  children(item: T): ReactNode;
}

/** A card of rows from a list that may hold thousands, inside something that already scrolls. */
export function FirstRows<T>({ items, shownAtFirst = 6, children }: FirstRowsProps<T>): ReactNode {
  const t = useT();
  const [shown, setShown] = useState(shownAtFirst);
  return (
    <>
      <RowPanel>{items.slice(0, shown).map(children)}</RowPanel>
      {items.length > shown && <Button kind="link" label={t(common.showMore)} onPress={() => setShown(shown + STEP)} />}
    </>
  );
}
