import { mostSquareFeet } from '@lawn/domain/services/lawnSizes';
import type { Job } from '@lawn/domain/types/order';
import { sizeTierSchema } from '@lawn/domain/types/price';
import { useToast } from '../../providers/feedback/useToast';
import { useDomainText } from '../../providers/language/translations/useDomainText';
import { useLawnSizeText } from '../../providers/language/translations/useLawnSizeText';
import { useFormats } from '../../providers/language/useFormats';
import { useConfirmLawnSize } from '../../providers/queries/useConfirmLawnSize';
import { space } from '../../providers/theme/tokens';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';

/** Asked of the Mower at a yard whose size an import guessed. */
export function ConfirmLawnSize({ job }: { job: Job }) {
  const t = useLawnSizeText();
  const domain = useDomainText();
  const formats = useFormats();
  const toast = useToast();
  const confirm = useConfirmLawnSize(job.id);
  if (!job.yard.isSizeGuessed || confirm.isSuccess) return null;
  const sizes = {
    size: domain(`size.${job.sizeTier}`),
    small: formats.number(mostSquareFeet.small),
    medium: formats.number(mostSquareFeet.medium),
  };
  return (
    <Banner title={t('question')} message={t('why', sizes)}>
      <Row wrap stacks gap="sm" style={{ marginTop: space.sm }}>
        {sizeTierSchema.options.map((sizeTier) => (
          <Button
            key={sizeTier}
            writes
            variant="secondary"
            size="small"
            label={domain(`size.${sizeTier}`)}
            disabled={confirm.isPending}
            onPress={() => confirm.mutate({ sizeTier }, { onSuccess: () => toast(t('saved')) })}
          />
        ))}
      </Row>
    </Banner>
  );
}
