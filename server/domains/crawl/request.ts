import axios, { type AxiosResponse, isAxiosError } from 'axios';
import { globalHttpAgent, globalHttpsAgent } from 'request-filtering-agent';
import { LARGEST_PAGE_BYTES } from '../page/read-page';

export interface RequestRules {
  userAgent: string;
  timeoutMs: number;
  /** Hosts, with or without a port, that may be read though their address is private. */
  allowedHosts: readonly string[];
  onlyAllowedHosts: boolean;
}

export type Reply = AxiosResponse<Buffer>;

/** A page could not be had. */
export class FetchFailure extends Error {
  constructor(
    message: string,
    /** When the site has asked to be tried again. */
    readonly retryAt: Date | null = null,
  ) {
    super(message);
  }
}

/** One GET, within the limits on address, time and size. A redirect is returned, not followed. */
export async function request(
  url: URL,
  headers: Record<string, string | null>,
  rules: RequestRules,
  signal?: AbortSignal,
): Promise<Reply> {
  const isAllowed = rules.allowedHosts.some((host) => [url.host, url.hostname].includes(host.toLowerCase()));
  if (rules.onlyAllowedHosts && !isAllowed) throw new FetchFailure(`${url.host} is not in CRAWL_ALLOW_HOSTS.`);

  const deadline = AbortSignal.timeout(rules.timeoutMs);
  try {
    return await axios.get<Buffer>(url.href, {
      headers: { 'User-Agent': rules.userAgent, Accept: '*/*', 'Accept-Language': 'ja', ...headers },
      responseType: 'arraybuffer',
      maxContentLength: LARGEST_PAGE_BYTES,
      maxRedirects: 0,
      validateStatus: null,
      signal: signal ? AbortSignal.any([signal, deadline]) : deadline,
      // The agents check the address that a name resolves to, which a proxy would hide from them.
      proxy: false,
      ...(!isAllowed && { httpAgent: globalHttpAgent, httpsAgent: globalHttpsAgent }),
    });
  } catch (error) {
    signal?.throwIfAborted();
    if (deadline.aborted) throw new FetchFailure(`No answer within ${rules.timeoutMs / 1000} s.`);
    const cause = isAxiosError(error) ? error.message || error.code : (error as Error).message;
    throw new FetchFailure(cause ?? 'The request failed.');
  }
}
