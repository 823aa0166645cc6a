import { CRITERIA, FILTERS, type Filter, isFilterSet } from '@kayoeru/contract/search';
import { partition } from 'es-toolkit/array';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { Pill, PillStrip, RoundButton } from '@/components';
import { useFilterName, useFilterSummaries } from './filter-words';
import { FilterSheet } from './FilterSheet';
import { useSearchFilters } from './hooks';
import { useSearchText } from './texts';

interface Props {
  /** The filter that the screen has its own control for. */
  except: Filter;
  floats?: boolean;
}

/** A chip for each filter, those that are set first. Each opens its own filter. */
export function FilterChips({ except, floats }: Props): ReactNode {
  const t = useSearchText();
  const filterName = useFilterName();
  const { query } = useSearchFilters();
  const summaries = useFilterSummaries(query);
  const [opened, setOpened] = useState<Filter | null>(null);
  const offered = FILTERS.filter((filter) => filter !== except);
  const [set, unset] = partition(offered, (filter) => isFilterSet(query, filter));
  return (
    <>
      {/* A chip that moves to the front takes the strip back there with it. */}
      <PillStrip key={set.length} role="group" aria-label={t('filters')}>
        {set.map((filter) => (
          <Pill key={filter} floats={floats} selected label={summaries[filter]()} onPress={() => setOpened(filter)} />
        ))}
        {unset.map((filter) => (
          <Pill key={filter} floats={floats} label={filterName(filter)} onPress={() => setOpened(filter)} />
        ))}
      </PillStrip>
      {opened && <FilterSheet filters={[opened]} onClose={() => setOpened(null)} />}
    </>
  );
}

/** Opens all the filters at once. */
export function FilterButton(): ReactNode {
  const t = useSearchText();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <RoundButton icon={SlidersHorizontal} label={t('filters')} onPress={() => setOpen(true)} />
      {isOpen && <FilterSheet filters={CRITERIA} onClose={() => setOpen(false)} />}
    </>
  );
}
