import { DemoApi } from '../../e2e/support/DemoApi';

/** This worker's demo server, with its builders. */
export const api = new DemoApi(process.env.DEMO_URLS.split(' ')[Number(process.env.JEST_WORKER_ID) - 1]);
