import { type Filter, isFilterSet, withoutFilters } from '@kayoeru/contract/search';
import type { ComponentType, ReactNode } from 'react';
import { ActionButton, Column, FailureNotice, Row, SearchField, Section, Sheet, useIsSlow } from '@/components';
import { useCommonText } from '@/core/text/common';
import { DepartureField, MinutesField, TransfersField } from './fields/CommuteFields';
import { ExamDatesField, ReturneeField, ScoreField, SubjectsField } from './fields/ExamFields';
import type { FieldProps } from './fields/field-props';
import { GendersField, PassRateField, PrefecturesField, TypesField } from './fields/SchoolFields';
import { useFilterName } from './filter-words';
import { useSearchFilters, useSearchResults } from './hooks';
import { useSearchText } from './texts';

const FIELDS: Record<Filter, ComponentType<FieldProps>> = {
  name: ({ name, query, change }) => <SearchField label={name} value={query.q ?? ''} onChange={(q) => change({ q })} />,
  minutes: MinutesField,
  score: ScoreField,
  transfers: TransfersField,
  departure: DepartureField,
  examDates: ExamDatesField,
  subjects: SubjectsField,
  genders: GendersField,
  types: TypesField,
  prefectures: PrefecturesField,
  passRate: PassRateField,
  returnee: ReturneeField,
};

interface Props {
  filters: readonly Filter[];
  onClose: () => void;
}

/** One filter or all of them. Changes apply at once, and the button counts the matches. */
export function FilterSheet({ filters, onClose }: Props): ReactNode {
  const t = useSearchText();
  const filterName = useFilterName();
  const search = useSearchFilters();
  const only = filters.length === 1 ? filters[0] : undefined;

  function fieldOf(filter: Filter): ReactNode {
    const Field = FIELDS[filter];
    return <Field name={filterName(filter)} {...search} />;
  }

  return (
    <Sheet
      title={only ? filterName(only) : t('filters')}
      onClose={onClose}
      footer={<Footer filters={filters} onClose={onClose} />}
    >
      {only ? (
        <Column gap="sm">{fieldOf(only)}</Column>
      ) : (
        filters.map((filter) => (
          <Section key={filter} title={filterName(filter)}>
            {fieldOf(filter)}
          </Section>
        ))
      )}
    </Sheet>
  );
}

function Footer({ filters, onClose }: Props): ReactNode {
  const t = useSearchText();
  const common = useCommonText();
  const { query, change } = useSearchFilters();
  const { data, error, isFetching } = useSearchResults(query);
  const isSlow = useIsSlow(isFetching);
  const count = data?.schools.length;
  return (
    <>
      <FailureNotice error={error} />
      <Row>
        <ActionButton
          kind="plain"
          flex={1}
          label={common('clear')}
          disabled={!filters.some((filter) => isFilterSet(query, filter))}
          onPress={() => change(withoutFilters(query, filters))}
        />
        <ActionButton
          flex={2}
          label={count === undefined ? common('done') : t(count === 0 ? 'showNone' : 'show', { count })}
          busy={isSlow}
          onPress={onClose}
        />
      </Row>
    </>
  );
}
