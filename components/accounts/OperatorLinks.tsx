import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOperatorLinks, type OperatorPage } from '../../hooks/useOperatorLinks';
import { size, space } from '../../theme/tokens';
import { Column } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';
import { LinkLine } from './EntrancePage';

/** Small links to the operator's pages, under a line that introduces them if one is given. */
export function OperatorLinks({ pages, lead }: { pages?: OperatorPage[]; lead?: string }): ReactNode {
  const links = useOperatorLinks(pages);
  if (links.length === 0) return null;
  return (
    <Column gap="none">
      {lead ? (
        <Txt kind="caption" centred>
          {lead}
        </Txt>
      ) : null}
      <LinkLine>
        {links.map(({ page, label, open }) => (
          <Tap key={page} role="link" onPress={open} style={styles.link}>
            <Txt kind="caption" style={styles.label}>
              {label}
            </Txt>
          </Tap>
        ))}
      </LinkLine>
    </Column>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: size.target, justifyContent: 'center', paddingHorizontal: space.s },
  label: { textDecorationLine: 'underline' },
});
