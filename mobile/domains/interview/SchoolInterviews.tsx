import type { SchoolName } from '@kayoeru/contract/school';
import type { ReactNode } from 'react';
import { Loaded, NothingYet, Section } from '@/components';
import { InterviewPreview } from './InterviewPreview';
import { interviewApi } from './repository';
import { useInterviewText } from './texts';

export function SchoolInterviews({ school }: { school: SchoolName }): ReactNode {
  const t = useInterviewText();
  return (
    <Section title={t('title')}>
      <Loaded remote={interviewApi.useInterviewsQuery(school.id)} rows={1} brief>
        {({ interviews }) =>
          interviews.length === 0 ? (
            <NothingYet message={t('none')} />
          ) : (
            interviews.map((interview) => <InterviewPreview key={interview.id} interview={interview} />)
          )
        }
      </Loaded>
    </Section>
  );
}
