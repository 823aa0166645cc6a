import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Text } from '@/components';
import { useOpenLink } from '../browser/links';
import { splitLinks } from './links';

/** A teacher's words, whose links open in the in-app browser. */
export function LinkedText({ children }: { children: string }): ReactNode {
  return (
    <Text variant="reading" selectable>
      {splitLinks(children).map(({ text, isLink }, place) => (isLink ? <Link key={place} url={text} /> : text))}
    </Text>
  );
}

function Link({ url }: { url: string }): ReactNode {
  const openLink = useOpenLink();
  return (
    <Text
      // In a browser only a real anchor answers the keyboard and offers "copy link".
      {...Platform.select({ web: { href: url } })}
      role="link"
      variant="reading"
      tone="accent"
      style={styles.link}
      onPress={(event) => {
        event.preventDefault();
        openLink(url);
      }}
    >
      {url}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
