import type { Interview } from '@kayoeru/contract/interview';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BackHeader, Column, ListRow, Loaded, RowGroup, Screen, Text } from '@/components';
import { useFormats } from '@/core/text/format';
import { themedStyles } from '@/core/theme/theme';
import { space } from '@/tokens';
import { FictionNotice } from '../school/FictionNotice';
import { openSchool } from '../school/links';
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
  const styles = useStyles();
  const t = useInterviewText();
  const byline = useByline();
  const { dayWithYear, facts } = useFormats();
  const { school, title, body, publishedAt } = interview;
  return (
    <>
      <Column role="article" gap="lg" style={styles.article}>
        <Column gap="sm" style={styles.head}>
          <Text variant="small" bold tone="accent">
            {school.name}
          </Text>
          <Text variant="figure" role="heading" aria-level={1}>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {facts(byline(interview), t('published', { date: dayWithYear(publishedAt) }))}
          </Text>
        </Column>
        {paragraphsOf(body).map(({ text, isQuestion }, place) => (
          <Text
            key={place}
            variant="reading"
            bold={isQuestion}
            tone={isQuestion ? 'accent' : 'text'}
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

const useStyles = themedStyles((palette) => ({
  article: { paddingHorizontal: space.xs },
  head: { paddingBottom: space.lg, borderBottomWidth: 1, borderColor: palette.hairline },
  question: { marginTop: space.md, marginBottom: -space.sm },
}));
