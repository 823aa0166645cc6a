import type { ReactNode } from 'react';
import { LinkButton, Row, Text } from '@/components';
import { themedStyles } from '@/core/theme/theme';
import { gutter, lightPalette, space } from '@/tokens';
import type { PageViewProps } from './page-view-props';
import { useBrowserText } from './texts';

// A page with no ground of its own expects white behind it.
const FRAME = { flex: 1, border: 0, backgroundColor: lightPalette.page, colorScheme: 'light' };

/** A browser does not tell when a site refuses to be framed, so the way out is always on show. */
export function PageView({ url, onHandOver }: PageViewProps): ReactNode {
  const styles = useStyles();
  const t = useBrowserText();
  return (
    <>
      <iframe
        title={t('page')}
        src={url}
        sandbox="allow-scripts allow-same-origin allow-forms allow-downloads allow-popups allow-popups-to-escape-sandbox"
        referrerPolicy="no-referrer"
        style={FRAME}
      />
      <Row gap="md" style={styles.foot}>
        <Text variant="caption" tone="muted" grow>
          {t('ifBlank')}
        </Text>
        <LinkButton label={t('newTab')} onPress={onHandOver} />
      </Row>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  foot: { paddingHorizontal: gutter, paddingVertical: space.xs, backgroundColor: palette.surface },
}));
