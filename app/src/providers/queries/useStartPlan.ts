import { useWrite } from '../api/useWrite';

type Start = { id: string; paymentMethodId: string; expectedTotalCents: number };

export const useStartPlan = () =>
  useWrite('POST /plans/:id/resume', {
    request: ({ id, ...body }: Start) => ({ params: { id }, body }),
    store: 'GET /plans/:id',
    refresh: ['GET /plans'],
  });
