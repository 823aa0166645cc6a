import type { PushPayload } from '@kayoeru/contract/push';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, LinkButton, ListRow, Rise, RoundButton, Row } from '@/components';
import { useCommonText } from '@/core/text/common';
import { defineTexts } from '@/core/text/texts';
import { themedStyles } from '@/core/theme/theme';
import { corner, shadow, space } from '@/tokens';
import { KIND_LOOKS } from './kind-looks';

// It covers the page's head, and the bell on Home keeps what it said.
const SHOWN_MS = 12_000;

interface Props {
  /** Oldest first. */
  arrivals: readonly PushPayload[];
  onOpen: (payload: PushPayload) => void;
  /** Takes away so many of the oldest. */
  onDismiss: (count: number) => void;
}

/** Shows alerts over the open app where the system does not. An open seat leads, and what came later follows it. */
export function AlertBanner({ arrivals, onOpen, onDismiss }: Props): ReactNode {
  const t = useText();
  const common = useCommonText();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const leading = arrivals.filter(({ kind }) => kind === 'seat_opened').at(-1) ?? arrivals.at(-1);
  const expire = useEffectEvent((shown: PushPayload) => onDismiss(arrivals.indexOf(shown) + 1));
  useEffect(() => {
    const timer = leading && setTimeout(() => expire(leading), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [leading]);

  if (!leading) return null;
  const close = (): void => onDismiss(arrivals.length);
  const leaveFor = (go: () => void) => (): void => {
    close();
    go();
  };
  return (
    <Rise key={leading.id} role="alert" style={[styles.banner, { top: insets.top + space.sm }]}>
      <Row gap="none">
        <Column grow>
          <ListRow
            bold
            role="link"
            {...KIND_LOOKS[leading.kind]}
            title={leading.title}
            detail={leading.body}
            trailing={false}
            onPress={leaveFor(() => onOpen(leading))}
          />
        </Column>
        <RoundButton bare icon={X} tone="muted" label={common('close')} onPress={close} />
      </Row>
      {arrivals.length > 1 && (
        <Column style={styles.more}>
          <LinkButton
            label={t('more', { count: arrivals.length - 1 })}
            onPress={leaveFor(() => router.navigate('/notifications'))}
          />
        </Column>
      )}
    </Rise>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    overflow: 'hidden',
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.raised,
    boxShadow: shadow.floating,
  },
  more: { borderTopWidth: 1, borderColor: palette.hairline },
}));

const useText = defineTexts({ more: { ja: 'ほか{{count}}件のお知らせ', en: '{{count}} more' } });
