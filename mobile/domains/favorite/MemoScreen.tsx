import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BackHeader, Loaded, Screen } from '@/components';
import { useFavorite, useFavorites } from './hooks';
import { MemoEditor } from './MemoEditor';

export function MemoScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const favorite = useFavorite(id);
  return (
    <Screen header={<BackHeader title={favorite?.school.name} />}>
      <Loaded remote={useFavorites()} rows={1}>
        {() =>
          favorite ? (
            <MemoEditor school={favorite.school} autoFocus={favorite.memo === ''} />
          ) : (
            <Redirect href={{ pathname: '/schools/[id]', params: { id, tab: 'memo' } }} />
          )
        }
      </Loaded>
    </Screen>
  );
}
