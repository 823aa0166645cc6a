import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, usePalette } from '@/core/theme/theme';
import { corner, size, space, typeScale } from '@/tokens';
import type { OneOf } from './option';

/** The platform's own picker: a wheel on iOS, a menu elsewhere. */
export function Select<Value extends string | number>({ label, options, value, onChange }: OneOf<Value>): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.frame}>
      <Picker
        aria-label={label}
        accessibilityLabel={label}
        selectedValue={value}
        // The web gives every value back as a string, so the option is found by its place.
        onValueChange={(_, index) => onChange(options[index]?.value ?? value)}
        dropdownIconColor={palette.muted}
        style={styles.picker}
        itemStyle={styles.item}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} value={option.value} label={option.label} />
        ))}
      </Picker>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { paddingHorizontal: space.md, borderRadius: corner.tile, overflow: 'hidden', backgroundColor: palette.fill },
  picker: {
    ...typeScale.field,
    minHeight: size.button,
    borderWidth: 0,
    color: palette.text,
    backgroundColor: palette.fill,
  },
  item: { ...typeScale.field, color: palette.text },
}));
