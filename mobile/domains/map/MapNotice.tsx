import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Action, Notice } from '@/components';
import type { Remote } from '@/core/network/api';
import { useCommonText } from '@/core/text/common';
import { corner, gutter, shadow, space } from '@/tokens';
import { useSearchText } from '../search/texts';
import { useMapText } from './texts';

interface Props {
  message: string;
  action?: Action;
  /** The height of what covers the top of the map. */
  top: number;
}

function MapNotice({ top, ...notice }: Props): ReactNode {
  return (
    <View style={[styles.notice, { top: top + space.xs }]}>
      <Notice tint="amber" {...notice} />
    </View>
  );
}

/** Says why the map is empty. A longer limit would not help where the schools lack a value that is filtered by. */
export function NoPins({ onShowUnknown, top }: { onShowUnknown?: () => void; top: number }): ReactNode {
  const t = useMapText();
  const search = useSearchText();
  const action = onShowUnknown && { label: search('showUnknown'), onPress: onShowUnknown };
  return <MapNotice message={t(action ? 'onlyUnknown' : 'noSchools')} action={action} top={top} />;
}

/** The pins can be used without the land or the shaded areas, so the loss of either is only noted. */
export function PartlyLoaded({ part, top }: { part: Remote<unknown>; top: number }): ReactNode {
  const t = useMapText();
  const common = useCommonText();
  if (part.data || !part.error || part.isFetching) return null;
  const action = { label: common('retry'), onPress: () => void part.refetch() };
  return <MapNotice message={t('partlyLoaded')} action={action} top={top} />;
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', left: gutter, right: gutter, borderRadius: corner.tile, boxShadow: shadow.low },
});
