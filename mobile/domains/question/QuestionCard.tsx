import type { Question } from '@kayoeru/contract/question';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row, Text, Touchable } from '@/components';
import { space } from '@/tokens';
import { QuestionState } from './QuestionState';

interface Props {
  question: Question;
  /** Beside its status. */
  note: string;
  onPress: () => void;
}

export function QuestionCard({ question, note, onPress }: Props): ReactNode {
  return (
    <Card padding="none">
      <Touchable onPress={onPress} style={styles.card}>
        <Row>
          <QuestionState status={question.status} />
          <Text variant="caption" tone="muted" grow>
            {note}
          </Text>
        </Row>
        <Text bold>{question.title}</Text>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {question.answer ?? question.body}
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs, padding: space.md } });
