import type { SchoolSummary } from '@kayoeru/contract/school';
import { uniqBy } from 'es-toolkit/array';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import {
  ActionButton,
  BackHeader,
  Column,
  Glyph,
  ListRow,
  Loaded,
  Prompt,
  RowGroup,
  Screen,
  SearchField,
} from '@/components';
import { defineTexts } from '@/core/text/texts';
import { useFavorites } from '../favorite/hooks';
import { SchoolTile } from '../school/SchoolTile';
import { useSchoolKind } from '../school/vocabulary';
import { useSearchResults } from '../search/hooks';
import { COMPARED } from './links';
import { usePicks } from './picks';

interface Props {
  initial: readonly SchoolSummary[];
  onBack?: () => void;
  onDone: (schoolIds: readonly string[]) => void;
}

const idOf = ({ id }: SchoolSummary): string => id;

/** Picks schools from the favourites, or any school by its name. */
export function SchoolPicker({ initial, onBack, onDone }: Props): ReactNode {
  const t = useText();
  const favorites = useFavorites();
  const picks = usePicks(initial.map(idOf));
  const [found, setFound] = useState<SchoolSummary[]>([]);
  const [name, setName] = useState('');

  function toggle(school: SchoolSummary): void {
    picks.toggle(school.id);
    setFound([...found, school]);
    setName('');
  }

  return (
    <Screen
      header={<BackHeader title={t('title')} onBack={onBack} />}
      footer={<ActionButton {...picks.button} onPress={() => onDone(picks.ids)} />}
    >
      <Column gap="md" grow>
        <SearchField label={t('find')} value={name} onChange={setName} />
        {name.trim() ? (
          <Matches name={name} picked={picks.ids} onToggle={toggle} />
        ) : (
          <Loaded remote={favorites}>
            {(entries) => {
              const schools = uniqBy([...initial, ...entries.map(({ school }) => school), ...found], idOf);
              return (
                <>
                  {schools.length > 0 && <Choices schools={schools} picked={picks.ids} onToggle={toggle} />}
                  {schools.length < COMPARED.min && (
                    <Prompt icon={Search} title={t('tooFew')} message={t('howToAdd')} />
                  )}
                </>
              );
            }}
          </Loaded>
        )}
      </Column>
    </Screen>
  );
}

interface Ticks {
  picked: readonly string[];
  onToggle: (school: SchoolSummary) => void;
}

const MOST_MATCHES = 30;

function Matches({ name, ...ticks }: Ticks & { name: string }): ReactNode {
  const t = useText();
  return (
    <Loaded remote={useSearchResults({ q: name })}>
      {({ schools }) =>
        schools.length > 0 ? (
          <Choices schools={schools.slice(0, MOST_MATCHES)} {...ticks} />
        ) : (
          <Prompt icon={Search} title={t('noMatch')} message={t('tryKana')} />
        )
      }
    </Loaded>
  );
}

function Choices({ schools, picked, onToggle }: Ticks & { schools: readonly SchoolSummary[] }): ReactNode {
  const kindOf = useSchoolKind();
  return (
    <RowGroup>
      {schools.map((school) => {
        const isPicked = picked.includes(school.id);
        return (
          <ListRow
            key={school.id}
            role="checkbox"
            checked={isPicked}
            bold={isPicked}
            leading={<SchoolTile school={school} />}
            title={school.name}
            detail={kindOf(school)}
            trailing={<Glyph icon={isPicked ? CircleCheck : Circle} size="lg" tone={isPicked ? 'accent' : 'outline'} />}
            onPress={() => onToggle(school)}
          />
        );
      })}
    </RowGroup>
  );
}

const useText = defineTexts({
  title: { ja: '比べる学校を選ぶ', en: 'Pick schools' },
  find: { ja: 'ほかの学校を名前でさがす', en: 'Find another school' },
  tooFew: { ja: '比べる学校を追加しましょう', en: 'Add schools to compare' },
  howToAdd: {
    ja: '名前でさがして追加できます。お気に入りの学校はここに並びます。',
    en: 'Find them by name. Your favourites are listed here too.',
  },
  noMatch: { ja: '学校が見つかりません', en: 'No school has that name' },
  tryKana: { ja: '名前の一部や、よみがなでもさがせます。', en: 'Try part of the name, or its reading.' },
});
