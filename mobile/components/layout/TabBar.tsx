import { type ReactNode, createContext } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/core/theme/theme';
import { corner, shadow, size, space } from '@/tokens';
import { Glyph, type Icon } from '../text/Glyph';
import { Text } from '../text/Text';

/** True inside the tabs, where the bar already keeps content clear of the home bar. */
export const AboveTabBar = createContext(false);

export interface Tab {
  label: string;
  icon: Icon;
  isRaised?: boolean;
  isCurrent: boolean;
  onPress: () => void;
}

export function TabBar({ tabs }: { tabs: readonly Tab[] }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      {tabs.map(({ label, icon, isRaised, isCurrent, onPress }) => (
        <Pressable
          key={label}
          role="tab"
          aria-selected={isCurrent}
          onPress={onPress}
          style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
        >
          {isRaised ? (
            <View style={styles.raised}>
              <Glyph icon={icon} size="lg" tone="onSolid" />
            </View>
          ) : (
            <Glyph icon={icon} size="lg" tone={isCurrent ? 'accent' : 'muted'} />
          )}
          <Text variant="micro" bold={isCurrent} tone={isCurrent ? 'accent' : 'muted'} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { flexDirection: 'row', backgroundColor: palette.page, borderTopWidth: 1, borderColor: palette.hairline },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: space.xs, paddingTop: space.md },
  pressed: { opacity: 0.6 },
  raised: {
    width: size.button,
    height: size.button,
    marginTop: -(space.xl + space.xxs),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: palette.solid,
    boxShadow: shadow.accent,
  },
}));
