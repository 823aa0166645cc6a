import { Children, Fragment, type ReactNode, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { themedStyles } from '@/core/theme/theme';
import { type Space, corner, space } from '@/tokens';

interface Props extends ViewProps {
  /** A grey ground in place of the outline. */
  quiet?: boolean;
  padding?: Space;
  gap?: Space;
}

export function Card({ quiet, padding = 'lg', gap = 'none', style, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, quiet && styles.quiet, { padding: space[padding], gap: space[gap] }, style]}
      {...props}
    />
  );
}

/** A card of rows with a hairline between each two. */
export function RowGroup({ children, ...props }: Omit<Props, 'padding' | 'gap'>): ReactNode {
  const styles = useStyles();
  return (
    <Card padding="none" {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider bold style={styles.hairline} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { borderRadius: corner.card, borderWidth: 1, borderColor: palette.hairline, overflow: 'hidden' },
  quiet: { backgroundColor: palette.surface, borderColor: palette.fill },
  hairline: { marginHorizontal: space.md },
}));
