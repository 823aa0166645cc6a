import type { Interview } from '@kayoeru/contract/interview';
import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Fact, Text, Touchable } from '@/components';
import { useAppDispatch } from '@/core/store/hooks';
import { space } from '@/tokens';
import { SchoolBand } from '../school/SchoolBand';
import { paragraphsOf } from './article';
import { interviewApi } from './repository';
import { useByline } from './texts';

export function InterviewPreview({ interview }: { interview: Interview }): ReactNode {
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
      <Touchable role="link" onPress={open}>
        <SchoolBand school={school} style={styles.part}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
        </SchoolBand>
        <Column gap="sm" style={styles.part}>
          <Text variant="small" numberOfLines={2}>
            {paragraphsOf(body).find(({ isQuestion }) => !isQuestion)?.text}
          </Text>
          <Fact quiet icon={GraduationCap}>
            {byline(interview)}
          </Fact>
        </Column>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({ part: { padding: space.lg } });
