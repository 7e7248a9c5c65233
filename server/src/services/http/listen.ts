import type { FastifyInstance } from 'fastify';
import { CommandError } from '../../types/commandError.ts';

const causes: Record<string, string> = {
  EADDRINUSE: 'another program is using that port',
  EACCES: 'this user may not use that port',
  EADDRNOTAVAIL: "that is not one of this machine's addresses",
  ENOTFOUND: 'no host has that name',
};

/** Resolves with the server's address. `prefix` is what the names of its two settings start with. */
export async function listen(server: FastifyInstance, host: string, port: number, prefix = '') {
  try {
    return await server.listen({ host, port });
  } catch (error) {
    const cause = causes[(error as NodeJS.ErrnoException).code ?? ''];
    if (!cause) throw error;
    throw new CommandError(
      `Cannot listen on ${host}:${port}: ${cause}. Change ${prefix}PORT or ${prefix}HOST.`,
    );
  }
}
