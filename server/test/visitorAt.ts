/** Posts to a test server as if from that network address, which is only ever a label: no connection is made. */
export const visitorAt =
  (t, remoteAddress: string, token?: string) =>
  async (path: string, payload: object, headers = {}) => {
    const reply = await t.server.inject({
      method: 'POST',
      url: `/api${path}`,
      payload,
      remoteAddress,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
    return { status: reply.statusCode, body: reply.json() };
  };

/** How many of so many simultaneous calls got each status. */
export async function statusCounts(times: number, call: (index: number) => Promise<{ status: number }>) {
  const counts: Record<number, number> = {};
  for (const { status } of await Promise.all(Array.from({ length: times }, (_, index) => call(index))))
    counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
