import { type ReactNode, useDeferredValue } from 'react';
import { useFavorites } from '../favorite/hooks';
import { favoriteApi } from '../favorite/repository';
import { interviewApi } from '../interview/repository';
import { newsApi } from '../news/repository';
import { questionApi } from '../question/repository';
import { schoolApi } from '../school/repository';

// About as many as the device has room to keep.
const MOST_SCHOOLS_KEPT = 100;

/** Fetches what must stay readable offline, whether or not its screen is ever opened. */
export function KeepFresh(): ReactNode {
  favoriteApi.endpoints.favorites.useQuerySubscription();
  newsApi.endpoints.news.useQuerySubscription();
  interviewApi.endpoints.interviews.useQuerySubscription(undefined, { refetchOnFocus: false });
  questionApi.endpoints.questions.useQuerySubscription();
  // The first screen is painted before these requests go out.
  const favorites = useDeferredValue(useFavorites().data, []) ?? [];
  return favorites.slice(0, MOST_SCHOOLS_KEPT).map(({ schoolId }) => <KeepSchool key={schoolId} id={schoolId} />);
}

function KeepSchool({ id }: { id: string }): ReactNode {
  schoolApi.endpoints.school.useQuerySubscription(id, { refetchOnFocus: false });
  return null;
}
