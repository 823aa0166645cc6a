import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { corner } from '@/tokens';
import type { Camera, Size } from '../geometry/camera';
import { HomeFace } from '../marks/HomeFace';
import { type Box, LAYERS, type Marks, type PinMark, layerOf, overlaps } from '../marks/mark';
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
  const onScreen = (box: Box): Box => ({
    x: box.x - shown.x + view.width / 2,
    y: box.y - shown.y + view.height / 2,
    width: box.width,
    height: box.height,
  });
  return (
    <>
      {marks.pins.map((mark) => (
        <PinButton
          key={mark.pin.school.id}
          {...mark.pin}
          {...onScreen(mark)}
          look={mark.look}
          isInView={overlaps(mark, shown, -mark.width)}
          onPress={onPress}
        />
      ))}
      {marks.names.map(({ key, ...name }) => (
        <View key={key} aria-hidden style={[styles.name, placed(onScreen(name))]}>
          <NameFace {...name} />
        </View>
      ))}
      <View style={[styles.home, placed(onScreen(marks.home))]}>
        <HomeFace />
      </View>
    </>
  );
}

interface PinProps extends Pin, Box, Pick<PinMark, 'look'>, Pick<Props, 'onPress'> {
  /** Focus on a pin beyond the edge would scroll the map out of its frame. */
  isInView: boolean;
}

function PinButton({
  school,
  isInBand,
  isFavorite,
  look,
  isInView,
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
        pressed && styles.pressed,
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
  pressed: { opacity: 0.7 },
});
