import { tokenize } from 'linkifyjs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useOpenOrCopy } from '../../hooks/useShare';
import { Txt } from '../ui/Txt';

const SAFE_SCHEME = /^(https?|mailto):/i;

/** In a browser a real link, so that the keyboard and the context menu work. */
const opening = (href: string, onPress: () => unknown): object =>
  Platform.OS === 'web' ? { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } } : { onPress };

/** Someone's text, in which web and email addresses can be tapped. */
export function LinkedText({ text }: { text: string }): ReactNode {
  const openOrCopy = useOpenOrCopy();
  return (
    <Txt selectable>
      {tokenize(text).map((token, index) => {
        const href = token.toHref('https');
        return token.isLink && SAFE_SCHEME.test(href) ? (
          <Txt
            key={index}
            role="link"
            tone="accent"
            style={styles.link}
            {...opening(href, () => openOrCopy(href, token.toString()))}
          >
            {token.toString()}
          </Txt>
        ) : (
          token.toString()
        );
      })}
    </Txt>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
