import type { Catalog } from '@lawn/domain/types/service';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useServicesText } from '../../../providers/language/translations/useServicesText';
import { useIsOwner } from '../../../providers/session/useIsOwner';
import { Grid } from '../../ui/Grid';
import { Row } from '../../ui/Row';
import { DialogButton } from '../DialogButton';
import { ServiceCard } from './ServiceCard';
import { ServiceDialog } from './ServiceDialog';
import { ServiceOrderDialog } from './ServiceOrderDialog';

/** The menu, with retired services last. */
export function ServiceCards({ catalog: { services, prices } }: { catalog: Catalog }) {
  const t = useServicesText();
  const isOwner = useIsOwner();
  const offered = services.filter(({ retired }) => !retired);
  return (
    <>
      <Grid minWidth={220}>
        {[...offered, ...services.filter(({ retired }) => retired)].map((service) => (
          <ServiceCard key={service.code} service={service} prices={prices} />
        ))}
      </Grid>
      {isOwner && (
        <Row wrap stacks gap="sm">
          <DialogButton variant="secondary" icon={PlusIcon} label={t('add')}>
            {(close) => <ServiceDialog prices={prices} onClose={close} />}
          </DialogButton>
          <DialogButton label={t('reorder')}>
            {(close) => <ServiceOrderDialog codes={offered.map(({ code }) => code)} onClose={close} />}
          </DialogButton>
        </Row>
      )}
    </>
  );
}
