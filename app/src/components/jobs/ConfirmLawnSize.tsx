import type { Job } from '@lawn/domain/types/order';
import { sizeTierSchema } from '@lawn/domain/types/price';
import { useToast } from '../../providers/feedback/useToast';
import { useDomainText } from '../../providers/language/translations/useDomainText';
import { useLawnSizeText } from '../../providers/language/translations/useLawnSizeText';
import { useConfirmLawnSize } from '../../providers/queries/useConfirmLawnSize';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

/** Asked of the Mower at a yard whose size an import guessed. */
export function ConfirmLawnSize({ job }: { job: Job }) {
  const t = useLawnSizeText();
  const domain = useDomainText();
  const toast = useToast();
  const confirm = useConfirmLawnSize(job.id);
  if (!job.yard.isSizeGuessed || confirm.isSuccess) return null;
  return (
    <Banner title={t('question')} message={t('why', { size: domain(`size.${job.sizeTier}`) })}>
      <ButtonRow>
        {sizeTierSchema.options.map((sizeTier) => (
          <Button
            key={sizeTier}
            writes
            variant="secondary"
            label={domain(`size.${sizeTier}`)}
            disabled={confirm.isPending}
            onPress={() => confirm.mutate({ sizeTier }, { onSuccess: () => toast(t('saved')) })}
          />
        ))}
      </ButtonRow>
    </Banner>
  );
}
