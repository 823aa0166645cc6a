import type { Place } from '@kayoeru/contract/geography';
import type { SearchResults } from '@kayoeru/contract/search';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components';
import { size, space } from '@/tokens';
import { mapSize } from '@/tokens/map';
import { type Frame, fitted, revealing, zoomed } from './geometry/camera';
import { useReach, useRoute, useScene } from './hooks';
import { MapNotice, PartlyLoaded } from './MapNotice';
import { type Pin, pinsToFrame } from './scene';
import { SchoolSheet } from './SchoolSheet';
import { Surface } from './Surface';
import type { SurfaceHandle } from './surface-props';
import { useMapText } from './texts';
import { ZoomButtons } from './ZoomButtons';

interface Props extends Omit<Frame, 'bottom'> {
  station: Place;
  results: SearchResults;
  pins: Pin[];
  limit: number;
  maxTransfers: number | undefined;
}

/** The map with its buttons, and the sheet of the school that is chosen on it. */
export function MapExplorer({ station, results, pins, limit, maxTransfers, width, height, top }: Props): ReactNode {
  const t = useMapText();
  const surface = useRef<SurfaceHandle>(null);
  const [tappedId, choose] = useState<string>();
  const [sheetHeight, setSheetHeight] = useState(0);
  const chosen = pins.find(({ school }) => school.id === tappedId);
  const chosenId = chosen?.school.id;
  const reach = useReach(maxTransfers);
  const commute = useRoute(chosenId, maxTransfers);
  const { schools } = results;
  const scene = useScene({ station, schools, pins, limit, chosenId, reach: reach.data, legs: commute.data?.legs });
  const { home, route } = scene;

  const frame = { width, height, top, bottom: chosen ? sheetHeight : 0 };
  const overview = fitted([home, ...pinsToFrame(pins)], frame);

  const revealChosen = useEffectEvent(() => {
    if (!chosen) return;
    const points = [chosen, ...route.flatMap((stroke) => stroke.points)];
    // Clear of the buttons, and with room for the pin to stand.
    const clear = { ...frame, width: width - size.button, top: top + mapSize.pin };
    surface.current?.move((camera) => revealing(points, clear, camera));
  });
  useEffect(() => revealChosen(), [chosenId, commute.data, sheetHeight]);

  return (
    <>
      <Surface ref={surface} scene={scene} frame={frame} firstCamera={overview} onChoose={choose} />
      {pins.length === 0 ? <MapNotice message={t('noSchools')} top={top} /> : <PartlyLoaded part={reach} top={top} />}
      <View style={styles.overlay}>
        <View style={styles.buttons}>
          <ZoomButtons
            onZoom={(factor) =>
              surface.current?.move((camera) => zoomed(camera, factor, { x: 0, y: (top - frame.bottom) / 2 }))
            }
            onShowAll={() => surface.current?.move(() => fitted([home, ...pins], frame))}
          />
          {!chosen && pins.some(({ school }) => school.fictional) && <Badge label={t('fictional')} />}
        </View>
        {chosen && (
          <SchoolSheet
            school={chosen.school}
            scale={results.scale}
            route={commute}
            onClose={() => choose(undefined)}
            onHeight={setSheetHeight}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  buttons: {
    flexDirection: 'row-reverse',
    alignItems: 'flex-end',
    gap: space.sm,
    padding: space.md,
    pointerEvents: 'box-none',
  },
});
