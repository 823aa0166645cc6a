import type { SchoolSummary } from '@kayoeru/contract/school';
import { uniqBy, xorBy } from 'es-toolkit/array';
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
import { tick } from '@/core/haptics';
import { defineTexts } from '@/core/text/texts';
import { showToast } from '@/core/toast';
import { useFavorites } from '../favorite/hooks';
import { SchoolTile } from '../school/SchoolTile';
import { useSchoolKind } from '../school/vocabulary';
import { useSearchResults } from '../search/hooks';
import { useSearchText } from '../search/texts';
import { COMPARED } from './links';

interface Props {
  initial: readonly SchoolSummary[];
  onBack?: () => void;
  onDone: (schoolIds: string[]) => void;
}

const idOf = ({ id }: SchoolSummary): string => id;

/** Picks schools from the favourites, or any school by its name. */
export function SchoolPicker({ initial, onBack, onDone }: Props): ReactNode {
  const t = useText();
  const search = useSearchText();
  const favorites = useFavorites();
  const [picked, setPicked] = useState(initial);
  const [name, setName] = useState('');

  function toggle(school: SchoolSummary): void {
    const next = xorBy(picked, [school], idOf);
    if (next.length > COMPARED.max) return showToast({ message: search('tooManyPicked', { count: COMPARED.max }) });
    tick();
    setPicked(next);
    setName('');
  }

  const isEnough = picked.length >= COMPARED.min;
  const label = isEnough ? search('comparePicked', { count: picked.length }) : search('pickSchools', COMPARED);
  return (
    <Screen
      header={<BackHeader title={t('title')} onBack={onBack} />}
      footer={<ActionButton label={label} disabled={!isEnough} onPress={() => onDone(picked.map(idOf))} />}
    >
      <Column gap="md" grow>
        <SearchField label={t('find')} value={name} onChange={setName} />
        {name.trim() ? (
          <Matches name={name} picked={picked} onToggle={toggle} />
        ) : (
          <Loaded remote={favorites}>
            {(entries) => {
              const schools = uniqBy([...initial, ...entries.map(({ school }) => school), ...picked], idOf);
              return (
                <>
                  {schools.length > 0 && <Choices schools={schools} picked={picked} onToggle={toggle} />}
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

interface Picks {
  picked: readonly SchoolSummary[];
  onToggle: (school: SchoolSummary) => void;
}

const MOST_MATCHES = 30;

function Matches({ name, ...picks }: Picks & { name: string }): ReactNode {
  const t = useText();
  return (
    <Loaded remote={useSearchResults({ q: name })}>
      {({ schools }) =>
        schools.length > 0 ? (
          <Choices schools={schools.slice(0, MOST_MATCHES)} {...picks} />
        ) : (
          <Prompt icon={Search} title={t('noMatch')} message={t('tryKana')} />
        )
      }
    </Loaded>
  );
}

function Choices({ schools, picked, onToggle }: Picks & { schools: readonly SchoolSummary[] }): ReactNode {
  const kindOf = useSchoolKind();
  return (
    <RowGroup>
      {schools.map((school) => {
        const isPicked = picked.some(({ id }) => id === school.id);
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
  find: { ja: 'ほかの学校を名前でさがす', en: 'Find another school by name' },
  tooFew: { ja: '比べる学校を追加しましょう', en: 'Add schools to compare' },
  howToAdd: {
    ja: '名前でさがして追加できます。お気に入りの学校はここに並びます。',
    en: 'Find them by name. Your favourites are listed here too.',
  },
  noMatch: { ja: '学校が見つかりません', en: 'No school has that name' },
  tryKana: { ja: '名前の一部や、よみがなでもさがせます。', en: 'Try part of the name, or its reading.' },
});
