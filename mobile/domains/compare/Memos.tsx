import type { SchoolDetail } from '@kayoeru/contract/school';
import type { ReactNode } from 'react';
import { ListRow, RowGroup, Section } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { useFavorites } from '../favorite/hooks';
import { findFavorite } from '../favorite/repository';
import { useTableText } from '../favorite/table-texts';
import { briefName } from '../school/identity';
import { openSchool } from '../school/links';
import { SchoolTile } from '../school/SchoolTile';

/** Memos are too long for a column, so each has a row. */
export function Memos({ schools }: { schools: readonly SchoolDetail[] }): ReactNode {
  const t = useText();
  const table = useTableText();
  const favorites = useFavorites().data;
  return (
    <Section title={t('title')}>
      <RowGroup>
        {schools.map((school) => (
          <ListRow
            key={school.id}
            bold
            leading={<SchoolTile school={school} scale="small" />}
            title={briefName(school)}
            detail={findFavorite(favorites, school.id)?.memo || table('writeMemo')}
            onPress={() => openSchool(school.id, 'memo')}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const useText = defineTexts({ title: { ja: 'メモ', en: 'Memos' } });
