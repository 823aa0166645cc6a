/** A soft ground, and an ink that keeps AA contrast on it and on the page. */
export interface Tint {
  ink: string;
  ground: string;
}

export type TintName = 'blue' | 'green' | 'amber' | 'violet' | 'rose' | 'cyan' | 'grey';

const lightTints: Record<TintName, Tint> = {
  blue: { ink: '#1D61E7', ground: '#EFF6FF' },
  green: { ink: '#047857', ground: '#ECFDF5' },
  amber: { ink: '#B45309', ground: '#FFFBEB' },
  violet: { ink: '#6D28D9', ground: '#F5F3FF' },
  rose: { ink: '#BE123C', ground: '#FFF1F2' },
  cyan: { ink: '#0E7490', ground: '#ECFEFF' },
  grey: { ink: '#4B5563', ground: '#F3F4F6' },
};

const darkTints: Record<TintName, Tint> = {
  blue: { ink: '#7FB0FF', ground: '#14233F' },
  green: { ink: '#5EDDA8', ground: '#0D2A20' },
  amber: { ink: '#FBC45B', ground: '#2F220B' },
  violet: { ink: '#BEA8FC', ground: '#231A3F' },
  rose: { ink: '#FD9AAB', ground: '#38131C' },
  cyan: { ink: '#62D9EE', ground: '#0B2930' },
  grey: { ink: '#C4C4CC', ground: '#27272A' },
};

export const lightPalette = {
  page: '#FFFFFF',
  surface: '#F8F9FA',
  /** Sheets, dialogs and whatever else floats over the page. */
  raised: '#FFFFFF',
  /** Round buttons, fields and tracks. */
  fill: '#F5F6F8',
  hairline: '#E5E7EB',
  /** The edge of a control that is off. */
  outline: '#8B929E',
  text: '#111827',
  muted: '#686F7D',
  /** The blue, as text and as a line. */
  accent: '#1D61E7',
  /** The blue, as a ground for `onSolid`. */
  solid: '#1D61E7',
  onSolid: '#FFFFFF',
  danger: '#C81E1E',
  dangerSolid: '#DC2626',
  heart: '#E11D48',
  pressed: 'rgba(17, 24, 39, 0.1)',
  scrim: 'rgba(17, 24, 39, 0.45)',
  tints: lightTints,
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  page: '#09090B',
  surface: '#18181B',
  raised: '#1C1C20',
  fill: '#27272A',
  hairline: '#303036',
  outline: '#71717A',
  text: '#FAFAFA',
  muted: '#A1A1AA',
  accent: '#7FB0FF',
  solid: '#2563EB',
  onSolid: '#FFFFFF',
  danger: '#F98080',
  dangerSolid: '#DC2626',
  heart: '#FB7185',
  pressed: 'rgba(250, 250, 250, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  tints: darkTints,
};

/** A colour for text or an icon. */
export type Tone = Exclude<keyof Palette, 'tints'> | TintName;

export function colorOf(palette: Palette, tone: Tone): string {
  return tone in palette.tints ? palette.tints[tone as TintName].ink : palette[tone as Exclude<Tone, TintName>];
}
