import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { themedStyles } from '@/core/theme/theme';
import { corner, shadow, size, space } from '@/tokens';
import { Glyph } from '../text/Glyph';
import { Text } from '../text/Text';
import type { OneOf } from './option';

/** Switches between views of one thing. An option with an icon shows the icon alone. */
export function Segmented<Value>({ label, options, value, onChange }: OneOf<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const tone = isChosen ? 'accent' : 'muted';
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            {({ pressed }) => (
              <View style={[styles.segment, isChosen && styles.chosen, pressed && !isChosen && styles.pressed]}>
                {option.icon ? (
                  <Glyph icon={option.icon} tone={tone} />
                ) : (
                  <Text variant="small" bold={isChosen} tone={tone} align="center">
                    {option.label}
                  </Text>
                )}
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { flexDirection: 'row', borderRadius: corner.pill, backgroundColor: palette.fill },
  target: { flexGrow: 1, flexShrink: 1, minHeight: size.target, minWidth: size.target, padding: space.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: corner.pill,
  },
  chosen: { backgroundColor: palette.page, boxShadow: shadow.low },
  pressed: { backgroundColor: palette.pressed },
}));
