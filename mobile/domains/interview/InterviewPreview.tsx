import type { Interview } from '@kayoeru/contract/interview';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row, Text, Touchable } from '@/components';
import { useAppDispatch } from '@/core/store/hooks';
import { space } from '@/tokens';
import { SchoolTile } from '../school/SchoolTile';
import { paragraphsOf } from './article';
import { interviewApi } from './repository';
import { useByline } from './texts';

export function InterviewPreview({
  interview,
  namesSchool,
}: {
  interview: Interview;
  namesSchool?: boolean;
}): ReactNode {
  const dispatch = useAppDispatch();
  const byline = useByline();
  const { id, school, title, body } = interview;

  function open(): void {
    // The list has the whole text, so the reader opens at once, and offline.
    dispatch(interviewApi.util.upsertQueryEntries([{ endpointName: 'interview', arg: id, value: interview }]));
    router.push({ pathname: '/interviews/[id]', params: { id } });
  }
  return (
    <Card padding="none">
      <Touchable role="link" onPress={open} style={styles.preview}>
        {namesSchool && (
          <Row>
            <SchoolTile school={school} scale="small" />
            <Text variant="small" grow>
              {school.name}
            </Text>
          </Row>
        )}
        <Text variant="heading">{title}</Text>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {paragraphsOf(body).find(({ isQuestion }) => !isQuestion)?.text}
        </Text>
        <Text variant="caption" tone="accent">
          {byline(interview)}
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({ preview: { gap: space.sm, padding: space.lg } });
