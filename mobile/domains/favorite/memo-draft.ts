import { MemoForm } from '@kayoeru/contract/favorite';
import type { SchoolSummary } from '@kayoeru/contract/school';
import { Timestamp, toTimestamp } from '@kayoeru/contract/time';
import { omit } from 'es-toolkit/object';
import { z } from 'zod';
import { selectDeviceId } from '@/core/store/device';
import { defineRemembered } from '@/core/store/remembered';
import type { AppThunk } from '@/core/store/state';
import { favoriteApi, favoriteSwitched, findFavorite, memoWritten, newFavorite } from './repository';

const Draft = z.object({ memo: z.string(), editedAt: Timestamp, basedOn: Timestamp.nullable() });

/** By school: text that is still being typed, or is too long to save. */
export const memoDrafts = defineRemembered('memoDrafts', z.record(z.string(), Draft), {});

export function keepDraft(schoolId: string, memo: string, shownVersion: Timestamp | null): AppThunk {
  return (dispatch, getState) => {
    const drafts = memoDrafts.select(getState());
    const { basedOn } = drafts[schoolId] ?? { basedOn: shownVersion };
    // An edit is later than what it edits, however slow the device's clock.
    const editedAt = toTimestamp(Math.max(Date.now(), basedOn ? Date.parse(basedOn) + 1 : 0));
    dispatch(memoDrafts.set({ ...drafts, [schoolId]: { memo, editedAt, basedOn } }));
  };
}

export function saveDraft(school: SchoolSummary): AppThunk {
  return (dispatch, getState) => {
    const drafts = memoDrafts.select(getState());
    const draft = drafts[school.id];
    if (!draft || !MemoForm.safeParse(draft).success) return;
    const favorite = newFavorite(school);
    const { data: favorites } = favoriteApi.endpoints.favorites.select()(getState());
    if (!findFavorite(favorites, school.id)) dispatch(favoriteSwitched({ favorite, isOn: true }));
    dispatch(memoWritten({ school: favorite.school, edit: { ...draft, deviceId: selectDeviceId(getState()) } }));
    dispatch(memoDrafts.set(omit(drafts, [school.id])));
  };
}
