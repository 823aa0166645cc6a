import { FILTERS, type Filter, isFilterSet } from '@kayoeru/contract/search';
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
}

/** A chip for each filter, those that are set first. Each opens its own filter. */
export function FilterChips({ except }: Props): ReactNode {
  const t = useSearchText();
  const filterName = useFilterName();
  const { query } = useSearchFilters();
  const summaries = useFilterSummaries(query);
  const [opened, setOpened] = useState<Filter | null>(null);
  const chips = FILTERS.filter((filter) => filter !== except)
    .map((filter) => ({ filter, isSet: isFilterSet(query, filter) }))
    .sort((a, b) => Number(b.isSet) - Number(a.isSet));
  return (
    <>
      <PillStrip role="group" aria-label={t('filters')}>
        {chips.map(({ filter, isSet }) => (
          <Pill
            key={filter}
            label={isSet ? summaries[filter]() : filterName(filter)}
            selected={isSet}
            onPress={() => setOpened(filter)}
          />
        ))}
      </PillStrip>
      {opened && <FilterSheet filters={[opened]} onClose={() => setOpened(null)} />}
    </>
  );
}

/** Opens all the filters at once. */
export function FilterButton({ except }: Props): ReactNode {
  const t = useSearchText();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <RoundButton icon={SlidersHorizontal} label={t('filters')} onPress={() => setOpen(true)} />
      {isOpen && <FilterSheet filters={FILTERS.filter((filter) => filter !== except)} onClose={() => setOpen(false)} />}
    </>
  );
}
