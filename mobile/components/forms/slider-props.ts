export interface SliderProps {
  label: string;
  /** The value as a screen reader says it, with its unit. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  value: number;
  onChange: (value: number) => void;
}
