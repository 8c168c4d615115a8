import { tokenize } from 'linkifyjs';
import type { ReactNode } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import { Txt } from '../ui/Txt';

const SAFE_SCHEME = /^(https?|mailto):/i;

/** In a browser a real link, so that the keyboard and the context menu work. */
const opening = (href: string): object =>
  Platform.OS === 'web'
    ? { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
    : { onPress: () => Linking.openURL(href) };

/** Someone's text, in which web and email addresses can be tapped. */
export function LinkedText({ text }: { text: string }): ReactNode {
  return (
    <Txt selectable>
      {tokenize(text).map((token, index) =>
        token.isLink && SAFE_SCHEME.test(token.toHref('https')) ? (
          <Txt key={index} role="link" tone="accent" style={styles.link} {...opening(token.toHref('https'))}>
            {token.toString()}
          </Txt>
        ) : (
          token.toString()
        ),
      )}
    </Txt>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
