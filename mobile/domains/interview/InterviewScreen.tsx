import type { Interview } from '@kayoeru/contract/interview';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BackHeader, Column, ListRow, Loaded, RowGroup, Screen, Text } from '@/components';
import { useFormats } from '@/core/text/format';
import { corner, space } from '@/tokens';
import { FictionNotice } from '../school/FictionNotice';
import { tintOf } from '../school/identity';
import { openSchool } from '../school/links';
import { SchoolBand } from '../school/SchoolBand';
import { SchoolTile } from '../school/SchoolTile';
import { paragraphsOf } from './article';
import { interviewApi } from './repository';
import { useByline, useInterviewText } from './texts';

export function InterviewScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen header={<BackHeader />}>
      <Loaded remote={interviewApi.useInterviewQuery(id)}>{(interview) => <Article interview={interview} />}</Loaded>
    </Screen>
  );
}

function Article({ interview }: { interview: Interview }): ReactNode {
  const t = useInterviewText();
  const byline = useByline();
  const { dayWithYear, facts } = useFormats();
  const { school, title, body, publishedAt } = interview;
  return (
    <>
      <Column role="article" gap="lg" style={styles.article}>
        <SchoolBand school={school} style={styles.head}>
          <Text variant="figure" role="heading" aria-level={1}>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {facts(byline(interview), t('published', { date: dayWithYear(publishedAt) }))}
          </Text>
        </SchoolBand>
        {paragraphsOf(body).map(({ text, isQuestion }, place) => (
          <Text
            key={place}
            variant="reading"
            bold={isQuestion}
            tone={isQuestion ? tintOf(school.id) : 'text'}
            selectable
            style={isQuestion && styles.question}
          >
            {text}
          </Text>
        ))}
      </Column>
      <RowGroup>
        <ListRow
          bold
          title={school.name}
          detail={t('seeSchool')}
          leading={<SchoolTile school={school} />}
          onPress={() => openSchool(school.id)}
        />
      </RowGroup>
      <FictionNotice schools={[school]} />
    </>
  );
}

const styles = StyleSheet.create({
  article: { paddingHorizontal: space.xs },
  head: { gap: space.sm, marginHorizontal: -space.xs, padding: space.lg, borderRadius: corner.card },
  question: { marginTop: space.md, marginBottom: -space.sm },
});
