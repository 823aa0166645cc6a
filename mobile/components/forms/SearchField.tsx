import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { useCommonText } from '@/core/text/common';
import { themedStyles, usePalette } from '@/core/theme/theme';
import { corner, size, space, typeScale } from '@/tokens';
import { RoundButton } from '../buttons/RoundButton';
import { Glyph } from '../text/Glyph';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

const LONGEST_QUERY = 100;

export function SearchField({ label, value, onChange, autoFocus }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const common = useCommonText();
  return (
    <View style={styles.frame}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChange}
        maxLength={LONGEST_QUERY}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.lens}>
        <Glyph icon={Search} tone="muted" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <RoundButton bare icon={X} tone="muted" label={common('clear')} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { justifyContent: 'center' },
  input: {
    ...typeScale.field,
    minHeight: size.target,
    paddingHorizontal: size.tile,
    borderRadius: corner.tile,
    color: palette.text,
    backgroundColor: palette.fill,
  },
  lens: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
