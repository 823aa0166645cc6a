import type { ReactNode } from 'react';
import { Row, Text, Touchable } from '@/components';
import { themedStyles } from '@/core/theme/theme';
import { corner, gutter, space } from '@/tokens';
import { openSchool } from '../school/links';
import { SchoolTile } from '../school/SchoolTile';
import type { Entrant } from './entrants';

/** The schools' names, which stay in place above their columns. */
export function ColumnHeads({ entrants }: { entrants: readonly Entrant[] }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xs" align="stretch" style={styles.heads}>
      {entrants.map(({ school, name }) => (
        <Touchable
          key={school.id}
          role="link"
          aria-label={school.name}
          onPress={() => openSchool(school.id)}
          style={styles.head}
        >
          <SchoolTile school={school} scale="small" />
          <Text variant="caption" bold align="center" maxFontSizeMultiplier={1.3}>
            {name}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  heads: {
    paddingHorizontal: gutter + space.xs,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  head: { flex: 1, alignItems: 'center', gap: space.xs, borderRadius: corner.small },
}));
