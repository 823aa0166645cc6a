const PASSING_PARAMETER =
  /^(?:utm_.*|_.*|fbclid|gclid|yclid|ref|from|source|ver|v|t|ts|timestamp|token|nonce|sid|.*sess(?:ion)?_?id)$/i;

/** An address without what changes while the page stays the same: scheme, www, index file, tracking and session. */
export function addressKey(address: string): string {
  const url = new URL(address);
  const path = url.pathname.replace(/;jsessionid=.*/i, '').replace(/\/(?:index\.(?:html?|php))?$/, '');
  const query = [...url.searchParams].filter(([name]) => !PASSING_PARAMETER.test(name));
  return `${siteOf(address)}${path}?${new URLSearchParams(query).toString()}`;
}

export function siteOf(address: string): string {
  return new URL(address).host.replace(/^www\./, '');
}
