import { isPricedAsOvergrown } from '@lawn/domain/services/priceChanges';
import type { Job, OrderDetail } from '@lawn/domain/types/order';
import type { YardReport } from '@lawn/domain/types/priceChange';
import { suggestWorkSchema } from '@lawn/domain/types/quote';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Maximize from 'lucide-react-native/icons/maximize';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState } from 'react';
import { useToast } from '../../../providers/feedback/useToast';
import { usePriceChangeText } from '../../../providers/language/translations/usePriceChangeText';
import { useQuotesText } from '../../../providers/language/translations/useQuotesText';
import { useUnsentPhotos } from '../../../providers/photos/useUnsentPhotos';
import { useCompanyRules } from '../../../providers/queries/useCompanyRules';
import { useSuggestWork } from '../../../providers/queries/useQuotes';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/form/Form';
import { FormText } from '../../ui/form/FormText';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { Section } from '../../ui/Section';
import { ActionTile, ActionTiles } from '../ActionTile';
import { ReportYardDialog } from './ReportYardDialog';

function SuggestDialog({ job, onClose }: { job: Job; onClose: () => void }) {
  const t = useQuotesText();
  const toast = useToast();
  const suggest = useSuggestWork(job.id);
  const onSent = () => {
    toast(t('suggestSent'));
    onClose();
  };
  return (
    <Dialog title={t('suggest')} onClose={onClose}>
      <Form schema={suggestWorkSchema} onSubmit={(input) => suggest.mutateAsync(input).then(onSent)}>
        <FormText name="request" kind="multiline" label={t('suggestLabel')} hint={t('suggestHint')} />
        <SubmitButton size="big" label={t('suggestSend')} />
      </Form>
    </Dialog>
  );
}

type Props = { job: Job; detail: Partial<OrderDetail> | undefined };

/** What a Mower can say of a yard that needs more than was booked. */
export function YardTiles({ job, detail }: Props) {
  const t = usePriceChangeText();
  const quoteText = useQuotesText();
  const [open, setOpen] = useState<YardReport['reason'] | 'suggest'>();
  const hasRule = useCompanyRules().data?.overgrownPercent !== 0;
  const unsent = useUnsentPhotos().filter(({ orderId }) => orderId === job.id);
  const photoCount = (detail?.photos?.length ?? 0) + unsent.length;
  const isPriced = !job.redoOfId && !job.payBy;
  const close = () => setOpen(undefined);
  return (
    <Section title={t('notAsBooked')}>
      <ActionTiles>
        {isPriced && hasRule && !isPricedAsOvergrown(detail?.priceChanges ?? []) && (
          <ActionTile writes icon={Sprout} label={t('overgrown')} onPress={() => setOpen('overgrown')} />
        )}
        {isPriced && !job.quoteId && job.sizeTier !== 'large' && (
          <ActionTile
            writes
            icon={Maximize}
            label={t('larger_lawn')}
            onPress={() => setOpen('larger_lawn')}
          />
        )}
        <ActionTile writes icon={Lightbulb} label={quoteText('suggest')} onPress={() => setOpen('suggest')} />
      </ActionTiles>
      {open === 'suggest' && <SuggestDialog job={job} onClose={close} />}
      {open && open !== 'suggest' && (
        <ReportYardDialog job={job} reason={open} photoCount={photoCount} onClose={close} />
      )}
    </Section>
  );
}
