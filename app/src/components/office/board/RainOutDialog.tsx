import { rainOutSchema, type RainOut, type RainOutSummary } from '@lawn/domain/types/dispatch';
import type { Day } from '@lawn/domain/types/fields';
import { useToast } from '../../../providers/feedback/useToast';
import { useBoardText } from '../../../providers/language/translations/useBoardText';
import { useFormats } from '../../../providers/language/useFormats';
import { useRainOut, useRainOutPreview } from '../../../providers/queries/useBoard';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/form/Form';
import { FormText } from '../../ui/form/FormText';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { ListItem } from '../../ui/ListItem';
import { QueryView } from '../../ui/QueryView';
import { Text } from '../../ui/Text';
import { dotted } from '../../ui/dotted';
import { ShortList } from '../ShortList';

function Preview({ jobs, customerCount }: RainOutSummary) {
  const t = useBoardText();
  const formats = useFormats();

  if (jobs.length === 0) return <Text>{t('rainOutNothing')}</Text>;
  return (
    <>
      <Text>
        {t('rainOutJobs', { count: jobs.length })} {t('rainOutCustomers', { count: customerCount })}
      </Text>
      <ShortList items={jobs} firstCount={3}>
        {(job) => (
          <ListItem
            key={job.orderId}
            title={dotted(job.customerName, t('order', { number: job.number }))}
            subtitle={t('newDate', {
              from: formats.day(job.serviceByDate),
              to: formats.day(job.newServiceByDate),
            })}
          />
        )}
      </ShortList>
      <FormText name="note" kind="multiline" label={t('note')} />
    </>
  );
}

export function RainOutDialog({ day, onClose }: { day: Day; onClose: () => void }) {
  const t = useBoardText();
  const formats = useFormats();
  const toast = useToast();
  const preview = useRainOutPreview(day);
  const rainOut = useRainOut(day);

  const confirm = async (input: RainOut) => {
    const { jobs } = await rainOut.mutateAsync(input);
    if (jobs.length > 0) toast(t('rainedOutJobs', { count: jobs.length }));
    onClose();
  };
  return (
    <Dialog title={t('rainOutTitle', { day: formats.day(day, 'long') })} onClose={onClose}>
      <QueryView query={preview}>
        {(summary) => (
          <Form schema={rainOutSchema} onSubmit={confirm}>
            <Preview {...summary} />
            <SubmitButton label={t(summary.jobs.length > 0 ? 'confirmRainOut' : 'rainOut')} />
          </Form>
        )}
      </QueryView>
    </Dialog>
  );
}
