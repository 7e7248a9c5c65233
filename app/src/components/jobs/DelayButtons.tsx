import { accessProblemSchema, type Job, type OrderDetail } from '@lawn/domain/types/order';
import { noAccessSchema, weatherDelaySchema } from '@lawn/domain/types/orderRequests';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useToast } from '../../providers/feedback/useToast';
import { useJobsText } from '../../providers/language/translations/useJobsText';
import { useFormats } from '../../providers/language/useFormats';
import { useOrderAction } from '../../providers/queries/useOrders';
import { useWorkDraft } from '../../providers/work/useWorkDrafts';
import { Dialog } from '../ui/Dialog';
import { Form } from '../ui/form/Form';
import { FormField } from '../ui/form/FormField';
import { FormText } from '../ui/form/FormText';
import { SubmitButton } from '../ui/form/SubmitButton';
import { RadioCards } from '../ui/RadioCards';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { ActionTile, ActionTiles } from './ActionTile';

type DialogProps = { job: Job; onClose: () => void; onDelayed: (order: OrderDetail) => void };

/** The note that was being written for Complete goes with the delay instead. */
function useDelay<Action extends 'weather-delay' | 'no-access'>(job: Job, action: Action) {
  const { draft, change } = useWorkDraft(job);
  const delay = useOrderAction(job.id, action, { onSuccess: () => draft.note && change({ note: '' }) });
  return { delay, initialValues: { note: draft.note } };
}

function WeatherDialog({ job, onClose, onDelayed }: DialogProps) {
  const t = useJobsText();
  const { delay, initialValues } = useDelay(job, 'weather-delay');
  return (
    <Dialog title={t('weatherDelay')} onClose={onClose}>
      <Form
        schema={weatherDelaySchema}
        initialValues={initialValues}
        onSubmit={(input) => delay.mutateAsync(input).then(onDelayed)}
      >
        <Text>{t('weatherDelayWhy', { name: job.customer.firstName })}</Text>
        <FormText name="note" label={t('note')} />
        <SubmitButton size="big" label={t('delayJob')} />
      </Form>
    </Dialog>
  );
}

function NoAccessDialog({ job, onClose, onDelayed }: DialogProps) {
  const t = useJobsText();
  const { delay, initialValues } = useDelay(job, 'no-access');
  const causes = accessProblemSchema.options.map((value) => ({ value, label: t(`cause.${value}`) }));
  return (
    <Dialog title={t('cannotGetIn')} onClose={onClose}>
      <Form
        schema={noAccessSchema}
        initialValues={initialValues}
        onSubmit={(input) => delay.mutateAsync(input).then(onDelayed)}
      >
        <Text>{t('cannotGetInWhy', { name: job.customer.firstName })}</Text>
        <FormField name="cause">
          {(field) => <RadioCards {...field} label={t('whatStopsYou')} options={causes} />}
        </FormField>
        <FormText name="note" label={t('note')} />
        <SubmitButton size="big" label={t('delayJob')} />
      </Form>
    </Dialog>
  );
}

/** The two ways to put a job off. */
export function DelayButtons({ job }: { job: Job }) {
  const t = useJobsText();
  const toast = useToast();
  const formats = useFormats();
  const [open, setOpen] = useState<'weather' | 'noAccess' | null>(null);
  const dialog: DialogProps = {
    job,
    onClose: () => setOpen(null),
    onDelayed({ serviceByDate }) {
      setOpen(null);
      toast(t('delayedTo', { day: formats.day(serviceByDate) }));
    },
  };
  return (
    <Section title={t('cannotWork')}>
      <ActionTiles>
        <ActionTile writes icon={CloudRain} label={t('weatherDelay')} onPress={() => setOpen('weather')} />
        <ActionTile writes icon={Lock} label={t('cannotGetIn')} onPress={() => setOpen('noAccess')} />
      </ActionTiles>
      {open === 'weather' && <WeatherDialog {...dialog} />}
      {open === 'noAccess' && <NoAccessDialog {...dialog} />}
    </Section>
  );
}
