import type { Api, Area } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { serve } from '../http/serve.ts';
import { closeTicket, markRead, replyToTicket } from './changeTicket.ts';
import { sweepChatAccess, syncChatAccess } from './chatAccess.ts';
import { issueChatPass } from './issueChatPass.ts';
import { mirrorChat, sweepMirrors } from './mirrorChat.ts';
import { openTicket, writeInChat } from './openTicket.ts';
import { countTickets, listTickets, readTicket } from './ticketViews.ts';

function listRoutes(api: Api, deps: Deps) {
  serve(api, 'GET /tickets', ({ caller, query }) => listTickets(deps.db, caller, query));
  serve(api, 'GET /tickets/count', ({ caller }) => countTickets(deps.db, caller));
  serve(api, 'POST /tickets', ({ caller, body }) => openTicket(deps, caller, body));
  serve(api, 'POST /chat', ({ caller, body }) => writeInChat(deps, caller, body.body));
}

function threadRoutes(api: Api, deps: Deps) {
  serve(api, 'GET /tickets/:id', ({ caller, params }) => readTicket(deps.db, caller, params.id));
  serve(api, 'POST /tickets/:id/messages', ({ caller, params, body }) =>
    replyToTicket(deps, caller, params.id, body.body),
  );
  serve(api, 'POST /tickets/:id/close', ({ caller, params, body }) =>
    closeTicket(deps, caller, params.id, body.messageCount),
  );
  serve(api, 'POST /tickets/:id/read', ({ caller, params, body }) =>
    markRead(deps, caller, params.id, body.messageCount),
  );
  serve(api, 'POST /tickets/:id/listen', ({ caller, tokenHash, params }) =>
    issueChatPass(deps, caller, tokenHash, params.id),
  );
}

export const supportArea: Area = {
  routes(api, deps) {
    listRoutes(api, deps);
    threadRoutes(api, deps);
  },
  jobs: { mirrorChat, syncChatAccess },
  sweeps: [sweepMirrors, sweepChatAccess],
};
