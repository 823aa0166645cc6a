import type { ReactNode } from 'react';
import { Row, Text, Touchable } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { themedStyles } from '@/core/theme/theme';
import { corner, size, space } from '@/tokens';
import type { Category } from './categories';
import { Swatch } from './chart/Fill';

interface Props {
  categories: readonly Category[];
  aloneId: string | null;
  onChange: (aloneId: string | null) => void;
}

/** A tap on an entry shows that category alone, and a second tap shows all again. */
export function CategoryLegend({ categories, aloneId, onChange }: Props): ReactNode {
  const styles = useStyles();
  const t = useText();
  return (
    <Row wrap gap="none" style={styles.legend}>
      {categories.map(({ id, name, fill }) => {
        const isAlone = id === aloneId;
        return (
          <Touchable
            key={id}
            role="switch"
            aria-label={t('alone', { name })}
            aria-checked={isAlone}
            onPress={() => onChange(isAlone ? null : id)}
            style={styles.target}
          >
            <Row gap="xs" style={[styles.entry, isAlone && styles.alone]}>
              <Swatch fill={fill} />
              <Text variant="caption" bold={isAlone} tone={isAlone ? 'accent' : 'muted'} style={styles.name}>
                {name}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useText = defineTexts({ alone: { ja: '{{name}}だけを表示', en: '{{name}} only' } });

const useStyles = themedStyles((palette) => ({
  legend: { marginVertical: -space.sm, marginHorizontal: -space.xxs },
  target: {
    justifyContent: 'center',
    paddingHorizontal: space.xxs,
    maxWidth: '100%',
    minHeight: size.target,
    borderRadius: corner.tile,
  },
  entry: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  alone: { borderColor: palette.accent, backgroundColor: palette.tints.blue.ground },
  name: { flexShrink: 1 },
}));
