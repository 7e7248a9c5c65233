import type { TicketDetail } from '@lawn/domain/types/ticket';
import { View } from 'react-native';
import { useSupportText } from '../../providers/language/translations/useSupportText';
import { useFormats } from '../../providers/language/useFormats';
import { useCompany } from '../../providers/queries/useCompany';
import { useUser } from '../../providers/session/useUser';
import { makeStyles } from '../../providers/theme/makeStyles';
import { radius, space } from '../../providers/theme/tokens';
import { useLayout } from '../../providers/theme/useLayout';
import { Note } from '../ui/Note';
import { Text } from '../ui/Text';

/** Messages that one person sends in a burst share one caption. */
const burstMs = 5 * 60_000;

export function Thread({ ticket: { messages, userId: customerId, customerName } }: { ticket: TicketDetail }) {
  const t = useSupportText();
  const formats = useFormats();
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const me = useUser();
  const companyZone = useCompany().data?.timeZone;
  const timeZone = me.role === 'agent' ? companyZone : undefined;
  return (
    <View role="log" aria-label={t('messages')} aria-live="polite" style={styles.thread}>
      {messages.map(({ id, authorId, authorFirstName, body, at }, index) => {
        const before = messages[index - 1];
        const startsBurst = before?.authorId !== authorId || Date.parse(at) - Date.parse(before.at) > burstMs;
        const isMySide = (authorId === customerId) === (me.id === customerId);
        const author =
          authorId === me.id
            ? t('you')
            : authorFirstName || (authorId === customerId ? customerName : t('team'));
        return (
          <View
            key={id}
            style={[styles.message, isMySide && styles.mySide, startsBurst && index > 0 && styles.apart]}
          >
            {startsBurst && <Note>{`${author} · ${formats.instant(at, timeZone)}`}</Note>}
            <View style={[styles.bubble, isMySide ? styles.mine : styles.theirs, isLargeText && styles.full]}>
              <Text selectable tone={isMySide ? 'onPrimary' : 'text'}>
                {body}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  thread: { gap: space.xs },
  message: { gap: space.xs, alignItems: 'flex-start' },
  mySide: { alignItems: 'flex-end' },
  apart: { marginTop: space.md },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card + 4,
    borderWidth: 1,
  },
  full: { maxWidth: '100%' },
  mine: { backgroundColor: colors.primary, borderColor: colors.primary, borderTopRightRadius: space.xs },
  theirs: { backgroundColor: colors.surface, borderColor: colors.divider, borderTopLeftRadius: space.xs },
}));
