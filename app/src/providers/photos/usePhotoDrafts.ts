import { useEffect, useRef, useState } from 'react';
import { photoFiles } from '../../services/photos/photoFiles';
import { randomId } from '../../services/randomId';
import { useWrite } from '../api/useWrite';

/** A ticket or a quote. */
export type PhotoHolder = { of: 'tickets' | 'quotes'; id: string };

type Draft = { id: string; source: { uri: string } };

/** Photos that were picked for a ticket or a quote, and are sent once it exists. One that fails stays, to be sent again. */
export function usePhotoDrafts(of: PhotoHolder['of']) {
  const [drafts, setDrafts] = useState<Draft[]>([]);
  const kept = useRef(new Set<string>());
  const upload = useWrite(`POST /${of}/:id/photos`, {
    request: ({ id, photoId, body }: { id: string; photoId: string; body: Uint8Array }) => ({
      params: { id },
      body,
      idempotencyKey: photoId,
    }),
  });
  useEffect(() => {
    const ids = kept.current;
    return () => ids.forEach((id) => void photoFiles.discard(id));
  }, []);

  async function add(uri: string) {
    const id = randomId();
    await photoFiles.keep(id, uri);
    kept.current.add(id);
    const source = { uri: await photoFiles.uri(id) };
    setDrafts((before) => [...before, { id, source }]);
  }

  function remove(id: string) {
    kept.current.delete(id);
    setDrafts((before) => before.filter((draft) => draft.id !== id));
    void photoFiles.discard(id);
  }

  async function sendTo(id: string) {
    for (const photoId of [...kept.current]) {
      await upload.mutateAsync({ id, photoId, body: await photoFiles.bytes(photoId) });
      remove(photoId);
    }
  }

  return { drafts, add, remove, sendTo };
}

export type PhotoDrafts = ReturnType<typeof usePhotoDrafts>;
