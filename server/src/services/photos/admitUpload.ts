import type { FastifyReply, FastifyRequest } from 'fastify';
import pLimit from 'p-limit';

/** The app shrinks a photo to well under this, so its uploads never wait. */
const smallBytes = 3_000_000;
const largeUploads = pLimit(2);

/** Leaves a large upload unread until there is room for it, so that those who wait take no memory. */
export function admitUpload(request: FastifyRequest, reply: FastifyReply, admit: () => void) {
  if (Number(request.headers['content-length']) <= smallBytes || reply.raw.destroyed) return admit();
  const answered = new Promise((resolve) => reply.raw.once('close', resolve));
  void largeUploads(() => {
    admit();
    return answered;
  });
}
