import type { ReactNode } from 'react';
import { RowPanel, Section } from '../ui/Panel';

/** A titled card of rows, which is left out while there are none. */
export function RowSection({ title, children }: { title: string; children: ReactNode[] }): ReactNode {
  if (children.length === 0) return null;
  return (
    <Section title={title}>
      <RowPanel>{children}</RowPanel>
    </Section>
  );
}
