import { CRITERIA, isFilterSet, withoutFilters } from '@kayoeru/contract/search';
import School from 'lucide-react-native/icons/school';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Notice, Prompt } from '@/components';
import { useFilterName } from './filter-words';
import { useSearchFilters } from './hooks';
import type { AnsweredSearch } from './repository';
import { useSearchText } from './texts';

/** Stands in an empty list, and offers to remove the filter that hides the most. */
export function NoMatches({ results: { relaxation, query } }: { results: AnsweredSearch }): ReactNode {
  const t = useSearchText();
  const filterName = useFilterName();
  const { change } = useSearchFilters();
  if (!relaxation && !CRITERIA.some((filter) => isFilterSet(query, filter))) {
    return <Prompt icon={School} title={t('noSchools')} />;
  }
  return (
    <Prompt
      icon={SearchX}
      title={t('noMatch')}
      message={
        relaxation ? t('relaxation', { filter: filterName(relaxation.filter), count: relaxation.count }) : t('loosen')
      }
      action={{
        label: t(relaxation ? 'relax' : 'clearAll'),
        onPress: () => change(withoutFilters(query, relaxation ? [relaxation.filter] : CRITERIA)),
      }}
    />
  );
}

/** Says how many schools lack a value that the search asks about, and shows or hides them. */
export function UnknownNotice({ count, areShown }: { count: number; areShown: boolean }): ReactNode {
  const t = useSearchText();
  const { change } = useSearchFilters();
  return (
    <Notice
      message={t(areShown ? 'unknownShown' : 'unknownHidden', { count })}
      action={{
        label: t(areShown ? 'hideUnknown' : 'showUnknown'),
        onPress: () => change({ includeUnknown: areShown ? undefined : true }),
      }}
    />
  );
}
