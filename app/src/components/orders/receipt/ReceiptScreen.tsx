import { formatPhone } from '@lawn/domain/services/formats';
import type { Receipt } from '@lawn/domain/types/receipt';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { Fragment } from 'react';
import { useToast } from '../../../providers/feedback/useToast';
import { useReceiptText } from '../../../providers/language/translations/useReceiptText';
import { useFormats } from '../../../providers/language/useFormats';
import { useParams } from '../../../providers/navigation/useParams';
import { useBrand } from '../../../providers/queries/useBrand';
import { useReceipt } from '../../../providers/queries/useReceipt';
import { canShare, print, share } from '../../../services/printing';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { CompanyLogo } from '../../ui/CompanyLogo';
import { Divider } from '../../ui/Divider';
import { Note } from '../../ui/Note';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ValueRow } from '../../ui/ValueRow';

function ReceiptCard({ receipt }: { receipt: Receipt }) {
  const t = useReceiptText();
  const { money } = useFormats();
  const { logo, phone } = useBrand();
  return (
    <Card gap="md">
      <Stack gap="xs" align="start">
        {logo && <CompanyLogo logo={logo} size={56} />}
        <Text variant="heading" tone="primary">
          {receipt.companyName}
        </Text>
        {phone && <Note>{formatPhone(phone)}</Note>}
      </Stack>
      {receipt.billedTo.length > 0 && (
        <Stack gap="xs">
          <Text variant="label">{t('billedTo')}</Text>
          <Note>{receipt.billedTo.join('\n')}</Note>
        </Stack>
      )}
      {receipt.sections.map((rows, section) => (
        <Fragment key={section}>
          <Divider />
          <Stack gap="sm">
            {rows.map(({ label, note, amountCents, strong }, row) => (
              <ValueRow key={row} label={label} value={note ?? money(amountCents)} strong={strong} />
            ))}
          </Stack>
        </Fragment>
      ))}
    </Card>
  );
}

export function ReceiptScreen() {
  const t = useReceiptText();
  const toast = useToast();
  const query = useReceipt(useParams<'Receipt'>().id);
  const receipt = query.data;
  const handTo = (output: typeof print) => () => {
    if (receipt) output({ ...receipt, title: receipt.heading }).catch(() => toast(t('failed'), 'danger'));
  };
  return (
    <Screen
      title={t('title')}
      subtitle={receipt?.heading}
      footer={
        receipt && (
          <ButtonRow>
            {canShare && (
              <Button variant="secondary" icon={Share} label={t('share')} onPress={handTo(share)} />
            )}
            <Button icon={Printer} label={t('print')} onPress={handTo(print)} />
          </ButtonRow>
        )
      }
    >
      <QueryView query={query}>{(shown) => <ReceiptCard receipt={shown} />}</QueryView>
    </Screen>
  );
}
