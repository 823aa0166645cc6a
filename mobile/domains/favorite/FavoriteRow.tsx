import type { SchoolSummary } from '@kayoeru/contract/school';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Text, Touchable } from '@/components';
import { useCommonText } from '@/core/text/common';
import { NO_FIGURE, useFormats } from '@/core/text/format';
import { size, space } from '@/tokens';
import { briefName } from '../school/identity';
import { openSchool } from '../school/links';
import { useSchoolWord } from '../school/vocabulary';
import { FavoriteColumns } from './FavoriteColumns';
import type { FavoriteEntry } from './repository';
import { useTableText } from './table-texts';

/** A school's figures, which open the school, over its memo, which opens the editor. */
export function FavoriteRow({
  favorite: { school, memo },
  disabled,
}: {
  favorite: FavoriteEntry;
  disabled?: boolean;
}): ReactNode {
  const t = useTableText();
  return (
    <Column>
      <Touchable disabled={disabled} onPress={() => openSchool(school.id)} style={styles.figures}>
        <Figures school={school} />
      </Touchable>
      <Touchable
        disabled={disabled}
        onPress={() => router.push({ pathname: '/memo/[id]', params: { id: school.id } })}
        style={styles.memo}
      >
        <Text variant="caption" tone={memo.trim() ? 'muted' : 'accent'} numberOfLines={2}>
          {memo.trim().replace(/\s+/g, ' ') || t('writeMemo')}
        </Text>
      </Touchable>
    </Column>
  );
}

const UNKNOWN = (
  <Text variant="small" tone="muted">
    {NO_FIGURE}
  </Text>
);

function Figures({ school }: { school: SchoolSummary }): ReactNode {
  const { score, commute, firstExamDate } = school;
  const common = useCommonText();
  const word = useSchoolWord();
  const { shortDay } = useFormats();
  return (
    <FavoriteColumns
      name={<Text bold>{briefName(school)}</Text>}
      score={score === null ? UNKNOWN : <Text variant="heading">{score}</Text>}
      commute={
        <>
          {commute ? (
            <Text variant="small" bold={score === null}>
              {word('minutes', { count: commute.minutes })}
            </Text>
          ) : (
            UNKNOWN
          )}
          {commute?.estimated && (
            <Text variant="micro" tone="muted">
              {common('estimate')}
            </Text>
          )}
        </>
      }
      firstExam={firstExamDate ? <Text variant="small">{shortDay(firstExamDate)}</Text> : UNKNOWN}
    />
  );
}

const styles = StyleSheet.create({
  figures: { minHeight: size.target, justifyContent: 'flex-end', paddingTop: space.md, paddingRight: space.md },
  memo: { minHeight: size.target, paddingTop: space.xs, paddingBottom: space.md, paddingRight: space.md },
});
