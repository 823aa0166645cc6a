import type { TeacherName } from '@kayoeru/contract/question';
import type { ReactNode } from 'react';
import { Column, Row, Text, Tile } from '@/components';
import { useFormats } from '@/core/text/format';
import { tintOf } from '../school/identity';

interface Props {
  teacher: TeacherName;
  dimmed?: boolean;
  /** At the right. */
  children?: ReactNode;
}

export function TeacherByline({ teacher, dimmed, children }: Props): ReactNode {
  const { facts } = useFormats();
  const [initial = ''] = teacher.alias;
  return (
    <Row gap="md">
      <Tile face={initial} tint={dimmed ? 'grey' : tintOf(teacher.id)} />
      <Column grow>
        <Text bold tone={dimmed ? 'muted' : 'text'}>
          {teacher.alias}
        </Text>
        <Text variant="caption" tone="muted">
          {facts(...teacher.subjects)}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
