import { isWet } from '@lawn/domain/services/serviceWindow';
import { assignOrderSchema, type AssignOrder, type MoveOptions } from '@lawn/domain/types/dispatch';
import type { Day } from '@lawn/domain/types/fields';
import { useToast } from '../../../providers/feedback/useToast';
import { useBoardText } from '../../../providers/language/translations/useBoardText';
import { useFormats } from '../../../providers/language/useFormats';
import { useMoveOptions } from '../../../providers/queries/useBoard';
import { useOrder, useOrderAction } from '../../../providers/queries/useOrders';
import { Banner } from '../../ui/Banner';
import { Dialog } from '../../ui/Dialog';
import { EmptyState } from '../../ui/EmptyState';
import { Field } from '../../ui/Field';
import { Form } from '../../ui/form/Form';
import { FormField } from '../../ui/form/FormField';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useFormField } from '../../ui/form/useFormField';
import { Note } from '../../ui/Note';
import { QueryView } from '../../ui/QueryView';
import { RadioCards } from '../../ui/RadioCards';
import { Row } from '../../ui/Row';
import { Segment } from '../../ui/Segment';
import { Select } from '../../ui/Select';
import { Text } from '../../ui/Text';
import { dotted } from '../../ui/dotted';
import { DayTile } from './DayTile';

/** A longer list is searched in a dialog of its own. */
const mostMowersListed = 8;

function MoveFields({ options, serviceByDate }: { options: MoveOptions; serviceByDate?: Day }) {
  const t = useBoardText();
  const formats = useFormats();
  const { value: day, onChange: setDay, error } = useFormField<Day | undefined>('plannedDate');
  const dayIndex = options.days.findIndex((each) => each.day === day);
  const chosenDay = options.days[dayIndex];

  const roomOf = (free: number | null | undefined) => {
    if (free === undefined) return null;
    if (free === null) return t('dayOff');
    return free < options.workMinutes ? t('noRoom') : t('free', { time: formats.minutes(free) });
  };
  const mowers = options.mowers.map(({ id, name, freeMinutes, timeOffDays }) => ({
    value: id,
    label: name,
    description:
      dotted(
        id === options.mowerId && t('hasItNow'),
        day && timeOffDays.includes(day) ? t('timeOff') : roomOf(freeMinutes[dayIndex]),
      ) || undefined,
  }));
  const Choice = mowers.length > mostMowersListed ? Select : RadioCards;

  return (
    <>
      <Field role="radiogroup" label={t('days')} error={error}>
        <Row wrap gap="xs" align="stretch">
          {options.days.map((each) => (
            <DayTile key={each.day} {...each} isChosen={each.day === day} onPress={() => setDay(each.day)} />
          ))}
          <Segment
            role="radio"
            label={t('anyDay')}
            checked={!day}
            onPress={() => setDay(undefined)}
            style={{ flexBasis: '100%' }}
          />
        </Row>
      </Field>
      {day && serviceByDate && day > serviceByDate && <Banner tone="warning" message={t('afterDate')} />}
      {chosenDay?.avoided && <Banner tone="warning" message={t('avoided')} />}
      {chosenDay?.rainedOut ? (
        <Banner tone="warning" message={t('calledOff')} />
      ) : (
        isWet(chosenDay?.rainChance) && <Banner message={t('wet')} />
      )}
      <FormField<string> name="mowerId">
        {(field) => <Choice {...field} label={t('mower')} options={mowers} />}
      </FormField>
      <Note>{t(day ? 'staysPut' : 'staysWithMower')}</Note>
    </>
  );
}

/** Gives a job to another Mower or day. */
export function MoveJobDialog({ orderId, onClose }: { orderId: string; onClose: () => void }) {
  const t = useBoardText();
  const formats = useFormats();
  const toast = useToast();
  const query = useMoveOptions(orderId);
  const order = useOrder(orderId).data;
  const assign = useOrderAction(orderId, 'assign');

  const move = async (input: AssignOrder) => {
    const { mowerFirstName, plannedDate, serviceByDate } = await assign.mutateAsync(input);
    toast(t('moved', { name: mowerFirstName, day: formats.day(plannedDate ?? serviceByDate) }));
    onClose();
  };
  const startingFrom = ({ mowers, mowerId, days, plannedDate }: MoveOptions) => ({
    mowerId: (mowers.find(({ id }) => id === mowerId) ?? mowers[0])?.id,
    plannedDate: days.find(({ day }) => day === plannedDate)?.day,
  });

  return (
    <Dialog dismissable title={t('move')} onClose={onClose}>
      {order && (
        <Text tone="muted">
          {dotted(order.address?.line1, `${t('serviceBy')} ${formats.day(order.serviceByDate)}`)}
        </Text>
      )}
      <QueryView query={query}>
        {(options) =>
          options.mowers.length === 0 ? (
            <EmptyState art="people" title={t('noTeam')} />
          ) : (
            <Form
              discardable
              schema={assignOrderSchema}
              initialValues={startingFrom(options)}
              onSubmit={move}
            >
              <MoveFields options={options} serviceByDate={order?.serviceByDate} />
              <SubmitButton label={t('move')} />
            </Form>
          )
        }
      </QueryView>
    </Dialog>
  );
}
