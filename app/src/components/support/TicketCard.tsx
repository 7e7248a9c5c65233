import type { Ticket } from '@lawn/domain/types/ticket';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSupportText } from '../../providers/language/translations/useSupportText';
import { makeStyles } from '../../providers/theme/makeStyles';
import { radius } from '../../providers/theme/tokens';
import { Card } from '../ui/Card';
import { Note } from '../ui/Note';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type Props = {
  ticket: Ticket;
  title: string;
  summary: string;
  note: string;
  chip: ReactNode;
  selected?: boolean;
  onPress: () => void;
};

const summaryLength = 90;

function shortened(text: string) {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.length > summaryLength
    ? `${characters.slice(0, summaryLength).join('').trimEnd()}…`
    : characters.join('');
}

export function TicketCard({ ticket, title, summary, note, chip, selected, onPress }: Props) {
  const t = useSupportText();
  const styles = useStyles();
  return (
    <Card onPress={onPress} selected={selected} gap="xs" {...(selected && { 'aria-current': true })}>
      <Row gap="sm" justify="between">
        <Text variant="strong">{title}</Text>
        {ticket.unread && <View role="img" aria-label={t('unread')} style={styles.unread} />}
      </Row>
      <Text variant="caption" tone={ticket.unread ? 'text' : 'muted'}>
        {shortened(summary)}
      </Text>
      <Row wrap gap="sm" justify="between" style={styles.foot}>
        <Note>{note}</Note>
        {chip}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  unread: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.primary },
  foot: { marginTop: 2 },
}));
