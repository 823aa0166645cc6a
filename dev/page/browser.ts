import type { Outcome } from './outcome';

const REFRESH_MS = 2000;
const STORAGE_PREFIX = 'kayoeru.1.';

const shownHtml = new WeakMap<Element, string>();

async function refresh(): Promise<void> {
  for (const panel of document.querySelectorAll<HTMLElement>('[data-shows]')) {
    const html = await (await fetch(`/dev/${panel.dataset.shows}`)).text();
    if (html !== shownHtml.get(panel)) show(panel, html);
  }
}

/** What was open and focused stays so, unless something new has arrived at the top. */
function show(panel: Element, html: string): void {
  const [first, open, focused] = ['details', '[open]', ':focus'].map(
    (selector) => panel.querySelector(selector)?.id ?? '',
  );
  shownHtml.set(panel, html);
  panel.innerHTML = html;
  if (panel.querySelector('details')?.id !== first) return;
  for (const entry of panel.querySelectorAll('details')) entry.open = entry.id === open;
  if (focused) document.getElementById(focused)?.focus();
}

function say(message: string): void {
  document
    .querySelector('output')
    ?.replaceChildren(Object.assign(document.createElement('span'), { textContent: message }));
}

/** Leaves the browser as a device on which the user has just signed in, and opens the app. */
function signIn({ session, path }: NonNullable<Outcome['signIn']>): void {
  const frame = document.querySelector('iframe');
  const holder = frame?.checkVisibility() ? frame.parentElement : null;
  // Taken off the page, the running app can no longer write its own user back.
  frame?.remove();
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(STORAGE_PREFIX) && key !== `${STORAGE_PREFIX}device`) localStorage.removeItem(key);
  }
  localStorage.setItem(`${STORAGE_PREFIX}session`, JSON.stringify(session));
  if (frame && holder) holder.prepend(Object.assign(frame, { src: path }));
  else location.assign(path);
}

async function press(action: string): Promise<void> {
  const outcome = (await (await fetch(`/dev/${action}`, { method: 'POST' })).json()) as Outcome;
  say(outcome.message);
  if (outcome.signIn) signIn(outcome.signIn);
  else await refresh();
}

function reportSilence(): void {
  say('The development server is not answering.');
}

document.addEventListener('click', ({ target }) => {
  const action = (target as Element).closest<HTMLElement>('[data-post]')?.dataset.post;
  if (action) press(action).catch(reportSilence);
});
setInterval(() => void refresh().catch(reportSilence), REFRESH_MS);
await refresh();
