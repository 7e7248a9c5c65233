import type { Job } from '@lawn/domain/types/order';
import type { ReactNode } from 'react';
import { useJobsText } from '../../providers/language/translations/useJobsText';
import { useRedoText } from '../../providers/language/translations/useRedoText';
import { Banner } from '../ui/Banner';
import { Screen } from '../ui/Screen';
import { StatusChip } from '../ui/StatusChip';

type Props = { job: Job; footer: ReactNode; children: ReactNode };

/** The screen of an unfinished job, titled with its address. */
export function JobFrame({ job: { yard, number, status, payBy, redoOfId }, footer, children }: Props) {
  const t = useJobsText();
  const redoText = useRedoText();
  const place = [yard.line2, yard.city, `${yard.region} ${yard.postalCode}`].filter(Boolean).join(', ');
  return (
    <Screen
      title={yard.line1}
      subtitle={`${place} · ${t('orderNumber', { number })}`}
      accessory={<StatusChip status={status} />}
      footer={footer}
    >
      {payBy && <Banner tone="danger" title={t('dontGo')} message={t('dontGoWhy')} />}
      {redoOfId && <Banner title={redoText('name')} message={redoText('forStaff')} />}
      {children}
    </Screen>
  );
}
