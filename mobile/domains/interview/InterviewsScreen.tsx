import BookOpenText from 'lucide-react-native/icons/book-open-text';
import type { ReactNode } from 'react';
import { BackHeader, Column, Loaded, OfflineNotice, Prompt, Screen } from '@/components';
import { useFavorites } from '../favorite/hooks';
import { NoFavorites } from '../favorite/NoFavorites';
import { FictionNotice } from '../school/FictionNotice';
import { InterviewPreview } from './InterviewPreview';
import { interviewApi } from './repository';
import { useInterviewText } from './texts';

export function InterviewsScreen(): ReactNode {
  const t = useInterviewText();
  const remote = interviewApi.useInterviewsQuery();
  const hasNoFavorites = useFavorites().data?.length === 0;
  return (
    <Screen header={<BackHeader title={t('title')} subtitle={t('subtitle')} />} onRefresh={remote.refetch}>
      <OfflineNotice />
      <Loaded remote={remote}>
        {({ interviews }) => {
          if (hasNoFavorites) return <NoFavorites message={t('willAppear')} />;
          if (interviews.length === 0)
            return <Prompt icon={BookOpenText} tint="violet" title={t('none')} message={t('willAppear')} />;
          return (
            <Column gap="md">
              {interviews.map((interview) => (
                <InterviewPreview key={interview.id} interview={interview} />
              ))}
              <FictionNotice schools={interviews.map(({ school }) => school)} />
            </Column>
          );
        }}
      </Loaded>
    </Screen>
  );
}
