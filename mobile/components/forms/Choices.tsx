import { xor } from 'es-toolkit/array';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/tokens';
import { Pill } from '../buttons/Pill';
import type { OneOf } from './option';

/** Pills of which one is chosen. */
export function ChooseOne<Value>({ label, options, value, onChange }: OneOf<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.pills}>
      {options.map((option) => (
        <Pill
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

interface AnyOf<Value> extends Pick<OneOf<Value>, 'label' | 'options'> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** Pills of which any number are chosen. */
export function ChooseAny<Value>({ label, options, values, onChange }: AnyOf<Value>): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.pills}>
      {options.map((option) => {
        const isChosen = values.includes(option.value);
        return (
          <Pill
            key={option.label}
            role="checkbox"
            label={option.label}
            icon={isChosen ? Check : option.icon}
            selected={isChosen}
            onPress={() => onChange(xor(values, [option.value]))}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });
