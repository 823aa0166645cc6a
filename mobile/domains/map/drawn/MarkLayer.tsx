import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { corner } from '@/tokens';
import type { Camera, Size } from '../geometry/camera';
import { HomeFace } from '../marks/HomeFace';
import { type Box, LAYERS, type Marks, type NameMark, type PinMark, layerOf, overlaps } from '../marks/mark';
import { NameFace } from '../marks/NameFace';
import { PinFace } from '../marks/PinFace';
import type { Pin } from '../scene';
import { usePinLabel } from '../texts';

interface Props {
  marks: Marks;
  camera: Camera;
  view: Size;
  onPress: (schoolId: string) => void;
}

/** Pins and names, as views over the drawing, so that a screen reader and a keyboard reach them. */
export function MarkLayer({ marks, camera: { x, y, scale }, view, onPress }: Props): ReactNode {
  const shown = { x: x * scale, y: y * scale, ...view };
  const hasChosen = marks.pins.some(({ look }) => look === 'chosen');
  // The whole layer moves, so that a pan leaves each mark as it is.
  const transform = [{ translateX: view.width / 2 - shown.x }, { translateY: view.height / 2 - shown.y }];
  return (
    <View style={[StyleSheet.absoluteFill, { transform }]}>
      {marks.pins.map(({ pin, ...mark }) => (
        <PinButton
          key={pin.school.id}
          {...pin}
          {...mark}
          isFaint={hasChosen && mark.look === 'dot'}
          isInView={overlaps(mark, shown, -mark.width)}
          onPress={onPress}
        />
      ))}
      {marks.names.map(({ key, ...name }) => (
        <Name key={key} {...name} />
      ))}
      <View style={[styles.home, placed(marks.home)]}>
        <HomeFace />
      </View>
    </View>
  );
}

function Name({ text, of, x, y, width, height }: Omit<NameMark, 'key'>): ReactNode {
  return (
    <View aria-hidden style={[styles.name, placed({ x, y, width, height })]}>
      <NameFace text={text} of={of} width={width} height={height} />
    </View>
  );
}

interface PinProps extends Pin, Box, Pick<PinMark, 'look'>, Pick<Props, 'onPress'> {
  /** Focus on a pin beyond the edge would scroll the map out of its frame. */
  isInView: boolean;
  /** Dots give way to a route. */
  isFaint: boolean;
}

function PinButton({
  school,
  isInBand,
  isFavorite,
  look,
  isInView,
  isFaint,
  onPress,
  x,
  y,
  width,
  height,
}: PinProps): ReactNode {
  const labelOf = usePinLabel();
  return (
    <Pressable
      role="button"
      aria-label={labelOf(school, isInBand)}
      aria-expanded={look === 'chosen'}
      tabIndex={isInView ? 0 : -1}
      onPress={() => onPress(school.id)}
      style={({ pressed }) => [
        styles.pin,
        { zIndex: layerOf(look, isInBand) },
        placed({ x, y, width, height }),
        (pressed || isFaint) && styles.faint,
      ]}
    >
      <PinFace school={school} isInBand={isInBand} isFavorite={isFavorite} look={look} />
    </Pressable>
  );
}

function placed({ x, y, width, height }: Box): ViewStyle {
  return { position: 'absolute', left: x - width / 2, top: y - height / 2, width, height };
}

const styles = StyleSheet.create({
  pin: { borderRadius: corner.pill },
  name: { zIndex: LAYERS.name, pointerEvents: 'none' },
  home: { zIndex: LAYERS.home, pointerEvents: 'none' },
  faint: { opacity: 0.45 },
});
