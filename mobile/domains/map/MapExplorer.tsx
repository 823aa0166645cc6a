import type { Place } from '@kayoeru/contract/geography';
import type { SearchResults } from '@kayoeru/contract/search';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components';
import { space } from '@/tokens';
import { useScaleName } from '../school/vocabulary';
import { useFraming } from './framing';
import type { Frame } from './geometry/camera';
import { useReach, useRoute, useScene } from './hooks';
import { NoPins, PartlyLoaded } from './MapNotice';
import type { Pin } from './scene';
import { SchoolSheet } from './SchoolSheet';
import { Surface } from './Surface';
import { useMapText } from './texts';
import { ZoomButtons } from './ZoomButtons';

interface Props extends Omit<Frame, 'bottom'> {
  station: Place;
  results: SearchResults;
  pins: Pin[];
  limit: number;
  maxTransfers: number | undefined;
  onShowUnknown?: () => void;
}

/** The map with its buttons, and the sheet of the school that is chosen on it. */
export function MapExplorer(props: Props): ReactNode {
  const { station, results, pins, limit, maxTransfers, width, height, top, onShowUnknown } = props;
  const [tappedId, choose] = useState<string>();
  const [sheetHeight, setSheetHeight] = useState(0);
  const chosen = pins.find(({ school }) => school.id === tappedId);
  const chosenId = chosen?.school.id;
  const reach = useReach(maxTransfers);
  const commute = useRoute(chosenId, maxTransfers);
  const { schools } = results;
  const scene = useScene({ station, schools, pins, limit, chosenId, reach: reach.data, legs: commute.data?.legs });
  const frame = { width, height, top, bottom: chosen ? sheetHeight : 0 };
  const { surface, overview, zoom, showAll } = useFraming(scene, frame);

  return (
    <>
      <Surface ref={surface} scene={scene} frame={frame} firstCamera={overview} onChoose={choose} />
      {pins.length === 0 ? (
        <NoPins onShowUnknown={results.unknownCount > 0 ? onShowUnknown : undefined} top={top} />
      ) : (
        <PartlyLoaded part={reach} top={top} />
      )}
      <View style={styles.overlay}>
        <View style={styles.buttons}>
          <ZoomButtons onZoom={zoom} onShowAll={showAll} />
          {!chosen && <Captions pins={pins} scale={results.scale} />}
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

function Captions({ pins, scale }: { pins: readonly Pin[]; scale: SearchResults['scale'] }): ReactNode {
  const t = useMapText();
  const scaleName = useScaleName();
  return (
    <View style={styles.captions}>
      {pins.some(({ school }) => school.score !== null) && <Badge label={t('scores', { scale: scaleName(scale) })} />}
      {pins.some(({ school }) => school.fictional) && <Badge label={t('fictional')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  captions: { alignItems: 'flex-start', gap: space.xs, pointerEvents: 'none' },
  buttons: {
    flexDirection: 'row-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    padding: space.md,
    pointerEvents: 'box-none',
  },
});
