import { MemoForm } from '@kayoeru/contract/favorite';
import type { SchoolSummary } from '@kayoeru/contract/school';
import { useEffect } from 'react';
import type { Control } from 'react-hook-form';
import { useSchemaForm } from '@/core/form';
import { selectWaitingEdits } from '@/core/offline/outbox';
import { useAppDispatch, useAppSelector } from '@/core/store/hooks';
import { useFavorite } from './hooks';
import { keepDraft, memoDrafts, saveDraft } from './memo-draft';
import { memoWritten } from './repository';

const PAUSE_MS = 600;

export type MemoState = 'new' | 'typing' | 'tooLong' | 'waiting' | 'saved';

interface AutosavedMemo {
  control: Control<MemoForm>;
  state: MemoState;
  replace: (memo: string) => void;
}

/** A form that saves itself at each pause, and follows what other devices write while nobody is typing. */
export function useAutosavedMemo(school: SchoolSummary): AutosavedMemo {
  const dispatch = useAppDispatch();
  const favorite = useFavorite(school.id);
  const version = favorite?.memoEditedAt ?? null;
  const draft = useAppSelector((state) => memoDrafts.select(state)[school.id]);
  const isWaiting = useAppSelector((state) =>
    selectWaitingEdits(state).some((edit) => memoWritten.match(edit) && edit.payload.school.id === school.id),
  );
  const memo = draft?.memo ?? favorite?.memo ?? '';
  const { control, getValues, setValue, subscribe, trigger } = useSchemaForm(MemoForm, { memo });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type, values }) => {
          if (type === 'change') dispatch(keepDraft(school.id, values.memo, version));
        },
      }),
    [subscribe, dispatch, school.id, version],
  );

  useEffect(() => {
    if (getValues('memo') !== memo) setValue('memo', memo);
    void trigger();
  }, [memo, getValues, setValue, trigger]);

  useEffect(() => {
    const pause = draft && setTimeout(() => dispatch(saveDraft(school)), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [draft, dispatch, school]);

  useEffect(() => () => dispatch(saveDraft(school)), [dispatch, school]);

  function stateOf(): MemoState {
    if (draft) return MemoForm.safeParse(draft).success ? 'typing' : 'tooLong';
    if (isWaiting) return 'waiting';
    return version ? 'saved' : 'new';
  }
  return { control, state: stateOf(), replace: (text) => dispatch(keepDraft(school.id, text, version)) };
}
