/** Calls the API over HTTP and gives the status and the JSON, whether or not the call was refused. */
export function apiClient(serverUrl: string, token?: string) {
  const call =
    (method: string) =>
    async (path: string, body?: unknown, headers: Record<string, string> = {}) => {
      const response = await fetch(`${serverUrl}/api${path}`, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && { 'content-type': 'application/json' }),
          ...headers,
        },
        body: JSON.stringify(body),
      });
      return { status: response.status, headers: response.headers, body: (await response.json()) as any };
    };
  return { get: call('GET'), put: call('PUT'), post: call('POST'), delete: call('DELETE') };
}
