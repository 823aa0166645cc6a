import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Column, RoundButton, Row, Slider, Text } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { useLimitText } from '../filter-words';

interface Props {
  label: string;
  range: { min: number; max: number; step: number };
  /** One step beyond the range at this end means no limit. */
  bound: 'lower' | 'upper';
  value: number | undefined;
  describe: (value: number) => string;
  onChange: (value: number | undefined) => void;
}

/** A limit that may be left unset. The buttons beside it reach the exact values that a thumb misses. */
export function LimitSlider({ label, range, bound, value, describe, onChange }: Props): ReactNode {
  const t = useText();
  const limit = useLimitText();
  const { step } = range;
  const unset = bound === 'lower' ? range.min - step : range.max + step;
  const min = Math.min(range.min, unset);
  const max = Math.max(range.max, unset);
  const position = value ?? unset;
  const valueText = value === undefined ? limit('none') : describe(value);
  const moveTo = (next: number): void => onChange(next === unset ? undefined : next);

  return (
    <Column gap="xs">
      <Row>
        <Text variant="small" tone="muted" grow>
          {label}
        </Text>
        <Text bold={value !== undefined} tone={value === undefined ? 'muted' : 'accent'}>
          {valueText}
        </Text>
      </Row>
      <Row>
        <RoundButton
          icon={Minus}
          label={t('less', { label })}
          disabled={position <= min}
          onPress={() => moveTo(position - step)}
        />
        <Column grow>
          <Slider
            label={label}
            valueText={valueText}
            min={min}
            max={max}
            step={step}
            value={position}
            onChange={moveTo}
          />
        </Column>
        <RoundButton
          icon={Plus}
          label={t('more', { label })}
          disabled={position >= max}
          onPress={() => moveTo(position + step)}
        />
      </Row>
    </Column>
  );
}

const useText = defineTexts({
  less: { ja: '{{label}}を下げる', en: '{{label}}: less' },
  more: { ja: '{{label}}を上げる', en: '{{label}}: more' },
});
