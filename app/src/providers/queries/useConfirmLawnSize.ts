import { useWrite } from '../api/useWrite';

export const useConfirmLawnSize = (id: string) => useWrite('PUT /orders/:id/lawn-size', { params: { id } });
