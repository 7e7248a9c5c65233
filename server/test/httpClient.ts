/** Calls a running server's API. A reply's body is left untyped, as it is for any outside caller. */
export function httpClient(url: string, token?: string) {
  async function call(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const isFile = body instanceof Uint8Array;
    const reply = await fetch(`${url}/api${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && {
          'content-type': isFile ? 'application/octet-stream' : 'application/json',
        }),
        ...headers,
      },
      body: isFile ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
      signal: AbortSignal.timeout(30_000),
    });
    const isJson = reply.headers.get('content-type')?.includes('json');
    return { status: reply.status, body: (await (isJson ? reply.json() : reply.bytes())) as any };
  }

  /** The body of a reply that must have succeeded. */
  async function ok(...request: Parameters<typeof call>) {
    const { status, body } = await call(...request);
    if (status >= 300)
      throw new Error(`${request[0]} ${request[1]} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }
  return { call, ok };
}

export type HttpClient = ReturnType<typeof httpClient>;
