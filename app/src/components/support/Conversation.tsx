import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, View, type ScrollViewInstance } from 'react-native';
import type { LiveTicket } from '../../providers/chat/useLiveTicket';
import { useSupportText } from '../../providers/language/translations/useSupportText';
import { useUser } from '../../providers/session/useUser';
import { EmptyState } from '../ui/EmptyState';
import { gaps } from '../ui/gaps';
import { Note } from '../ui/Note';
import { QueryView } from '../ui/QueryView';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Thread } from './Thread';
import { TicketPhotos } from './TicketPhotos';
import { TicketStatusChip } from './TicketStatusChip';
import { useTopicOf } from './useTopicOf';

type Props = {
  live: LiveTicket;
  footer: ReactNode;
  /** Where it is known before the thread has loaded. */
  title?: string;
  /** Shown in place of a thread that has not begun. */
  opening?: ReactNode;
  /** Shown between the heading and the messages. */
  children?: ReactNode;
};

/** A ticket or a chat, as either side sees it. */
export function Conversation({ live, footer, title: knownTitle, opening, children }: Props) {
  const t = useSupportText();
  const topicOf = useTopicOf();
  const isCustomer = useUser().role === 'homeowner';
  const scroll = useRef<ScrollViewInstance>(null);
  const { data: ticket, isHidden } = live;
  const title = knownTitle ?? (ticket?.kind === 'chat' ? t('liveChat') : (ticket?.subject ?? t('ticket')));

  const showNewest = () => {
    if (ticket) scroll.current?.scrollToEnd({ animated: false });
  };
  useEffect(() => {
    const keyboard = Keyboard.addListener('keyboardDidShow', () => scroll.current?.scrollToEnd());
    return () => keyboard.remove();
  }, []);

  if (isHidden) {
    return (
      <Screen title={title}>
        <EmptyState art="chat" title={t('chatHiddenTitle')} message={t('chatHiddenMessage')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      scrollRef={scroll}
      onContentSizeChange={showNewest}
      footer={
        (ticket ?? opening) ? (
          <View style={gaps.sm} onLayout={showNewest}>
            {footer}
          </View>
        ) : undefined
      }
    >
      {opening ?? (
        <QueryView query={live}>
          {(shown) => (
            <>
              <Row wrap gap="sm">
                <TicketStatusChip status={shown.status} />
                {shown.kind === 'ticket' && <Text tone="muted">{topicOf(shown)}</Text>}
              </Row>
              {children}
              <Thread ticket={shown} />
              <TicketPhotos key={shown.id} ticket={shown} />
              {isCustomer && shown.status !== 'answered' && (
                <Note align="center">{t(shown.status === 'open' ? 'waitingNote' : 'closedNote')}</Note>
              )}
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
