import { useState } from 'react';
import { useLiveTicket } from '../../providers/chat/useLiveTicket';
import { useSupportText } from '../../providers/language/translations/useSupportText';
import {
  useReply,
  useTickets,
  useWriteInChat,
  type OutgoingMessage,
} from '../../providers/queries/useTickets';
import { EmptyState } from '../ui/EmptyState';
import { Composer } from './Composer';
import { Conversation } from './Conversation';

/** Goes on with the chat that is under way. With none, the first message starts one. */
export function LiveChatScreen() {
  const t = useSupportText();
  const underWay = useTickets().items?.find(({ kind, status }) => kind === 'chat' && status !== 'closed');
  // Held in state, so that the thread stays on screen when an agent closes it.
  const [chatId, setChatId] = useState<string>();
  if (!chatId && underWay) setChatId(underWay.id);

  const live = useLiveTicket(chatId);
  const start = useWriteInChat();
  const reply = useReply(chatId);
  const send = async (message: OutgoingMessage) =>
    chatId ? reply.mutateAsync(message) : setChatId((await start.mutateAsync(message)).id);

  return (
    <Conversation
      live={live}
      title={t('liveChat')}
      opening={
        chatId ? undefined : (
          <EmptyState art="chat" title={t('chatEmptyTitle')} message={t('chatEmptyMessage')} />
        )
      }
      footer={<Composer draftKey="chat" onSend={send} />}
    />
  );
}
