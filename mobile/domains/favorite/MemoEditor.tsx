import { MEMO_LENGTH } from '@kayoeru/contract/favorite';
import type { SchoolSummary } from '@kayoeru/contract/school';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { Card, Column, Fact, LinkButton, Loaded, Row, Text, TextField } from '@/components';
import { useAppDispatch } from '@/core/store/hooks';
import { defineTexts } from '@/core/text/texts';
import { useFavorite, useFavorites } from './hooks';
import { useAutosavedMemo } from './memo-form';
import { displacedMemoDiscarded } from './repository';

const STATE_ICONS = {
  new: PencilLine,
  typing: PencilLine,
  tooLong: CircleAlert,
  waiting: CloudUpload,
  saved: CloudCheck,
};

interface Props {
  school: SchoolSummary;
  autoFocus?: boolean;
}

/** It waits for the favourites, so that nobody types over a memo that has not arrived yet. */
export function MemoEditor(props: Props): ReactNode {
  return (
    <Loaded remote={useFavorites()} rows={1}>
      {() => <Editor key={props.school.id} {...props} />}
    </Loaded>
  );
}

function Editor({ school, autoFocus }: Props): ReactNode {
  const t = useText();
  const dispatch = useAppDispatch();
  const favorite = useFavorite(school.id);
  const { control, state, replace } = useAutosavedMemo(school);
  const displaced = favorite?.displacedMemo;
  return (
    <Column gap="md">
      <TextField
        control={control}
        name="memo"
        label={t('memo')}
        placeholder={t('example')}
        limit={MEMO_LENGTH}
        lines={9}
        autoFocus={autoFocus}
      />
      <Fact quiet icon={STATE_ICONS[state]}>
        {t(state === 'new' && !favorite ? 'willFavorite' : state)}
      </Fact>
      {displaced && displaced !== favorite.memo ? (
        <Card quiet gap="sm">
          <Text variant="small" bold>
            {t('displaced')}
          </Text>
          <Text selectable>{displaced}</Text>
          <Row gap="xl">
            <LinkButton label={t('restore')} onPress={() => replace(displaced)} />
            <LinkButton
              label={t('discard')}
              tone="muted"
              onPress={() => dispatch(displacedMemoDiscarded({ schoolId: school.id }))}
            />
          </Row>
        </Card>
      ) : null}
    </Column>
  );
}

const useText = defineTexts({
  memo: { ja: 'メモ', en: 'Memo' },
  example: {
    ja: '見学の印象、本人の感想、説明会で聞きたいこと など',
    en: 'Impressions, what your child said, things to ask…',
  },
  new: { ja: '入力すると自動で保存されます', en: 'Saves as you type' },
  willFavorite: {
    ja: 'メモを書くと、この学校がお気に入りに入ります',
    en: 'Writing a memo adds this school to your favourites',
  },
  typing: { ja: '入力中…', en: 'Editing…' },
  tooLong: {
    ja: '短くするまで、下書きとしてこの端末に残ります',
    en: 'Kept as a draft on this device until it is shorter',
  },
  waiting: { ja: 'この端末に保存しました（同期待ち）', en: 'Saved on this device, waiting to sync' },
  saved: { ja: '保存しました', en: 'Saved' },
  displaced: { ja: '別の編集で置き換えられたメモがあります', en: 'Another edit replaced this text' },
  restore: { ja: 'この内容に戻す', en: 'Restore it' },
  discard: { ja: '破棄する', en: 'Discard it' },
});
