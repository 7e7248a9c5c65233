import { daysFrom } from '@lawn/domain/services/days';
import { firstNameOf } from '@lawn/domain/services/formats';
import type { Day } from '@lawn/domain/types/fields';
import type { Mower, TimeOffInput } from '@lawn/domain/types/team';
import CalendarOffIcon from 'lucide-react-native/icons/calendar-off';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useToast } from '../../../providers/feedback/useToast';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useTeamText } from '../../../providers/language/translations/useTeamText';
import { useAddTimeOff, useRemoveTimeOff } from '../../../providers/queries/useTeam';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { capitalized } from '../../ui/capitalized';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { IconButton } from '../../ui/IconButton';
import { ListGroup } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';
import { PagedCalendar } from '../../ui/PagedCalendar';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { DialogButton } from '../DialogButton';
import { useOfficeFormats } from '../useOfficeFormats';
import { useOfficeToday } from './useOfficeToday';

/** A later day picked after a single one ends the stretch. Any other pick starts again. */
function extended(stretch: TimeOffInput | null, day: Day): TimeOffInput {
  const isEnd = stretch && stretch.firstDay === stretch.lastDay && day > stretch.firstDay;
  return { firstDay: isEnd ? stretch.firstDay : day, lastDay: day };
}

function TimeOffDialog({ mower, onClose }: { mower: Mower; onClose: () => void }) {
  const t = useTeamText();
  const formats = useOfficeFormats();
  const toast = useToast();
  const add = useAddTimeOff(mower.id);
  const [stretch, setStretch] = useState<TimeOffInput | null>(null);
  const today = useOfficeToday();

  const onSuccess = () => {
    toast(t('timeOffSaved'));
    onClose();
  };
  return (
    <Dialog title={t('timeOffFor', { name: firstNameOf(mower.name) })} onClose={onClose}>
      <Text tone="muted">{t('pickDays')}</Text>
      <PagedCalendar
        label={t('timeOff')}
        first={today}
        value={stretch?.lastDay}
        tinted={stretch ? daysFrom(stretch.firstDay, stretch.lastDay) : undefined}
        onChange={(day) => setStretch(extended(stretch, day))}
      />
      {/* Always there, so that the calendar does not move between the two picks. */}
      <Banner
        icon={CalendarOffIcon}
        title={stretch ? capitalized(formats.days(stretch)) : t('noDaysYet')}
        message={t('timeOffEffect')}
      />
      {add.error && <Banner tone="danger" message={add.error.message} />}
      <Button
        writes
        label={t('addTimeOff')}
        disabled={!stretch}
        busy={add.isPending}
        onPress={() => stretch && add.mutate(stretch, { onSuccess })}
      />
    </Dialog>
  );
}

export function MowerTimeOff({ mower }: { mower: Mower }) {
  const t = useTeamText();
  const common = useCommonText();
  const formats = useOfficeFormats();
  const remove = useRemoveTimeOff(mower.id);
  const add = (
    <DialogButton writes label={common('add')} aria-label={t('addTimeOff')}>
      {(close) => <TimeOffDialog mower={mower} onClose={close} />}
    </DialogButton>
  );
  return (
    <Section title={t('timeOff')} action={add}>
      {mower.timeOff.length === 0 ? (
        <Card>
          <Text tone="muted">{t('noTimeOff')}</Text>
        </Card>
      ) : (
        <ListGroup>
          {mower.timeOff.map((stretch) => (
            <ListItem
              key={stretch.id}
              icon={CalendarOffIcon}
              title={capitalized(formats.days(stretch))}
              trailing={
                <IconButton
                  writes
                  icon={TrashIcon}
                  tone="muted"
                  label={t('removeTimeOff', { days: formats.days(stretch) })}
                  disabled={remove.isPending}
                  onPress={() => remove.mutate(stretch.id)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
