/** Calls the API by its documented paths, as an outside program would. */
export function apiClient(serverUrl: string, token?: string, send = fetch) {
  const caller = (method: string) => async (path: string, body?: unknown) => {
    const isFile = body instanceof Uint8Array;
    const response = await send(`${serverUrl}/api${path}`, {
      method,
      headers: {
        'Content-Type': isFile ? 'application/octet-stream' : 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: isFile ? Buffer.from(body) : JSON.stringify(body),
    });
    const { status, headers } = response;
    // Unlike `response.text()`, this keeps a byte-order mark.
    const text = Buffer.from(await response.arrayBuffer()).toString();
    const isJson = headers.get('Content-Type')?.includes('json');
    return { status, headers, body: isJson ? JSON.parse(text) : text };
  };
  return {
    get: caller('GET'),
    post: caller('POST'),
    put: caller('PUT'),
    patch: caller('PATCH'),
    delete: caller('DELETE'),
  };
}
