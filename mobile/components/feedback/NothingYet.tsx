import type { ReactNode } from 'react';
import { Card } from '../cards/Card';
import { Text } from '../text/Text';

/** Holds the place of a section that has no rows. */
export function NothingYet({ message }: { message: string }): ReactNode {
  return (
    <Card quiet>
      <Text variant="small" tone="muted">
        {message}
      </Text>
    </Card>
  );
}
