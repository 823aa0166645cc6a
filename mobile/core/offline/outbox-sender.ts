import { api } from '../network/api';
import { callApi } from '../network/client';
import type { Failure } from '../network/failure';
import { selectIsOnline } from '../store/runtime';
import { selectToken } from '../store/session';
import type { AppState, AppStore } from '../store/state';
import { showToast } from '../toast';
import { type Edit, editRules, firstEditSettled, selectWaitingEdits } from './outbox';
import { overlays } from './overlay';

const RETRY_MS = { first: 1000, longest: 30_000 };

/** Sends waiting edits in order, whenever there is a connection and a sign-in. */
export function sendEditsWhenPossible(store: AppStore): void {
  let isSending = false;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function stopWaiting(): void {
    clearTimeout(retry);
    retry = undefined;
  }

  async function sendNext(): Promise<void> {
    const state = store.getState();
    if (!selectIsOnline(state) || !selectToken(state)) return stopWaiting();
    const edit = firstEdit(state);
    if (!edit || isSending || retry) return;

    isSending = true;
    const isSettled = await send(edit, store);
    isSending = false;
    if (isSettled) {
      failures = 0;
      return sendNext();
    }
    retry = setTimeout(
      () => {
        stopWaiting();
        void sendNext();
      },
      Math.min(RETRY_MS.first * 2 ** failures++, RETRY_MS.longest),
    );
  }

  store.subscribe(() => void sendNext());
}

function firstEdit(state: AppState): Edit | undefined {
  return selectWaitingEdits(state)[0];
}

/** Says whether the edit is done with, by being accepted or refused for good. */
async function send(edit: Edit, store: AppStore): Promise<boolean> {
  const rules = editRules.get(edit.type);
  if (!rules) return false;
  const { error } = await callApi(rules.request(edit.payload), store);
  if (error && !isFinal(error)) return false;

  // A reply that was already on its way knows nothing of this edit, so it must arrive first.
  await Promise.all(
    overlaidQueries(store).map(({ name, arg }) =>
      Promise.resolve(store.dispatch(api.util.getRunningQueryThunk(name, arg))),
    ),
  );
  // Meanwhile a newer edit may have taken its place, or the user may have signed out.
  if (firstEdit(store.getState()) !== edit) return true;

  if (error) showToast({ message: error.message });
  else applyToCache(edit, store);
  store.dispatch(firstEditSettled());
  store.dispatch(api.util.invalidateTags(rules.refreshes));
  return true;
}

function isFinal(failure: Failure): failure is Extract<Failure, { kind: 'refused' }> {
  return failure.kind === 'refused' && failure.status < 500 && ![401, 408, 429].includes(failure.status);
}

function applyToCache(edit: Edit, store: AppStore): void {
  for (const { name, arg } of overlaidQueries(store)) {
    store.dispatch(api.util.updateQueryData(name, arg, (reply: unknown) => overlays.get(name)?.(reply, edit) as never));
  }
}

// Subjects add their endpoints later, so here the API's types know none of their names.
function overlaidQueries(store: AppStore): { name: never; arg: never }[] {
  return ([...overlays.keys()] as never[]).flatMap((name) =>
    api.util.selectCachedArgsForQuery(store.getState(), name).map((arg) => ({ name, arg })),
  );
}
