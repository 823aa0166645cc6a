import AsyncStorage from '@react-native-async-storage/async-storage';
import { throttle } from 'es-toolkit/function';
import { api } from '../network/api';
import type { AppState, AppStore } from '../store/state';

interface Reply {
  endpointName: string;
  arg: unknown;
  value: unknown;
}

/** What is on the device, by storage key. */
type Shelf = Map<string, { value: unknown; length: number }>;

const PREFIX = 'kayoeru.1.reply.';
// A browser gives a site about 2.5 million characters, and the waiting edits need room too.
const MOST_CHARACTERS = 2_000_000;
// Android cannot read back an entry of over 2 MB.
const LARGEST_ENTRY_BYTES = 1_900_000;
const SAVE_EVERY_MS = 200;

/** Restores the replies that the device kept, and from then on keeps those that are marked `keptOffline`. */
export async function keepRepliesOffline(store: AppStore): Promise<void> {
  const shelf: Shelf = new Map();
  const replies = await readShelf(shelf).catch(() => []);
  // Replies that outlived a sign-out are left out, and so are removed by the first save.
  const isWanted = (reply: Reply): boolean =>
    store.getState().session.userId !== null && reply.endpointName in api.endpoints;
  store.dispatch(api.util.upsertQueryEntries(replies.filter(isWanted) as never));

  let saving = Promise.resolve();
  let saved: unknown;
  store.subscribe(
    throttle(() => {
      if (saved === store.getState().api.queries) return;
      saved = store.getState().api.queries;
      // On a full device the app goes on without its offline copy.
      saving = saving.then(() => save(store.getState(), shelf)).catch(console.warn);
    }, SAVE_EVERY_MS),
  );
}

async function readShelf(shelf: Shelf): Promise<Reply[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  for (const key of keys) shelf.set(key, { value: undefined, length: 0 });
  return (await AsyncStorage.multiGet(keys)).map(([key, json]) => {
    const reply = JSON.parse(json ?? '') as Reply;
    shelf.set(key, { value: reply.value, length: json?.length ?? 0 });
    return reply;
  });
}

async function save(state: AppState, shelf: Shelf): Promise<void> {
  const wanted: Shelf = new Map();
  const changed: [string, string][] = [];
  let room = MOST_CHARACTERS;

  for (const [key, reply] of repliesByWorth(state)) {
    const shelved = shelf.get(key);
    const json = shelved?.value === reply.value ? null : JSON.stringify(reply);
    const length = json?.length ?? shelved?.length ?? 0;
    if (length > room || (json && new TextEncoder().encode(json).length > LARGEST_ENTRY_BYTES)) continue;
    room -= length;
    wanted.set(key, { value: reply.value, length });
    if (json) changed.push([key, json]);
  }

  const unwanted = [...shelf.keys()].filter((key) => !wanted.has(key));
  if (unwanted.length > 0) await AsyncStorage.multiRemove(unwanted);
  if (changed.length > 0) await AsyncStorage.multiSet(changed);
  shelf.clear();
  for (const [key, entry] of wanted) shelf.set(key, entry);
}

/** The user's own lists, which take no argument, come first. Then single records, newest first. */
function repliesByWorth(state: AppState): [string, Reply][] {
  return api.util
    .selectInvalidatedBy(state, ['KeptOffline'])
    .flatMap(({ endpointName, originalArgs: arg, queryCacheKey }) => {
      const { data: value, fulfilledTimeStamp = 0 } = state.api.queries[queryCacheKey] ?? {};
      const reply: Reply = { endpointName, arg, value };
      const worth = arg === undefined ? Number.MAX_SAFE_INTEGER : fulfilledTimeStamp;
      return value === undefined ? [] : { key: PREFIX + queryCacheKey, reply, worth };
    })
    .sort((a, b) => b.worth - a.worth)
    .map(({ key, reply }) => [key, reply]);
}
