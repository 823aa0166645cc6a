import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { type MapMarkerProps, Marker } from 'react-native-maps';
import { space, timing } from '@/tokens';
import type { Point } from '../geometry/plane';
import { HomeFace } from '../marks/HomeFace';
import { type Box, LAYERS, type Marks, layerOf } from '../marks/mark';
import { NameFace } from '../marks/NameFace';
import { PinFace } from '../marks/PinFace';
import { usePinLabel } from '../texts';
import { toLatLng } from './region';

/** The pins, their names and home. */
export function useMarkers(
  marks: Marks,
  home: Point,
  scale: number,
  onPress: (schoolId: string) => void,
): ReactElement[] {
  const labelOf = usePinLabel();
  return [
    ...marks.pins.map(({ pin, look, ...box }) => {
      const label = labelOf(pin.school, pin.isInBand);
      return (
        <Picture
          key={`${pin.school.id} ${label} ${look} ${pin.isFavorite}`}
          {...{ box, scale }}
          place={pin}
          zIndex={layerOf(look, pin.isInBand)}
          accessibilityRole="button"
          accessibilityLabel={label}
          onPress={() => onPress(pin.school.id)}
        >
          <PinFace {...pin} look={look} />
        </Picture>
      );
    }),
    ...marks.names.map(({ key, ...name }) => (
      <Picture key={key} box={name} scale={scale} place={name.place} zIndex={LAYERS.name} tappable={false}>
        <NameFace {...name} />
      </Picture>
    )),
    <Picture key="home station" box={marks.home} scale={scale} place={home} zIndex={LAYERS.home} tappable={false}>
      <HomeFace />
    </Picture>,
  ];
}

interface PictureProps extends Omit<MapMarkerProps, 'coordinate'> {
  box: Box;
  scale: number;
  /** What it stays fixed to while the map zooms. */
  place: Point;
}

/** Room for a shadow or a heart, which a marker would cut off. */
const BLEED = space.sm;

/**
 * Google shows a marker as a picture of its view. Taking that picture at every frame stalls the map,
 * so it stops once the view is drawn, and a marker that must look different needs a new key.
 */
function Picture({ box, scale, place, children, ...marker }: PictureProps): ReactNode {
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), timing.slow);
    return () => clearTimeout(timer);
  }, []);
  const [width, height] = [box.width + 2 * BLEED, box.height + 2 * BLEED];
  const anchor = { x: 0.5 + (place.x * scale - box.x) / width, y: 0.5 + (place.y * scale - box.y) / height };
  return (
    <Marker {...marker} coordinate={toLatLng(place)} anchor={anchor} tracksViewChanges={!isDrawn}>
      <View collapsable={false} style={{ width, height, padding: BLEED }}>
        {children}
      </View>
    </Marker>
  );
}
