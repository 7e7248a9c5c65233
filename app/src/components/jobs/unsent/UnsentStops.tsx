import { useQueryClient } from '@tanstack/react-query';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTask } from '../../../providers/api/useTask';
import { useIsOnline } from '../../../providers/connectivity/useIsOnline';
import { useToast } from '../../../providers/feedback/useToast';
import { useUnsentWorkText } from '../../../providers/language/translations/useUnsentWorkText';
import { space } from '../../../providers/theme/tokens';
import { useWorkDrafts } from '../../../providers/work/useWorkDrafts';
import { sendMarkedStops } from '../../../services/work/sendWork';
import { workDrafts } from '../../../services/work/workDrafts';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Stack';
import { RefusedWork } from './RefusedWork';

function MarkedStops({ count }: { count: number }) {
  const t = useUnsentWorkText();
  const toast = useToast();
  const client = useQueryClient();
  const isOnline = useIsOnline();
  const send = useTask({
    async run() {
      const counted = await sendMarkedStops(client);
      if (counted > 0) toast(t('sent', { count: counted }));
    },
    onError: (failure) => toast(failure.message, 'danger'),
  });
  return (
    <Banner
      icon={CloudUpload}
      title={t('marked', { count })}
      message={t(isOnline ? 'readyToSend' : 'keptOffline')}
    >
      {isOnline && (
        <Stack style={{ marginTop: space.sm }}>
          <Button
            size="big"
            label={t('send', { count })}
            busy={send.isPending}
            onPress={() => send.mutate()}
          />
        </Stack>
      )}
    </Banner>
  );
}

/** The stops that were marked done with no signal, and what came of sending them. */
export function UnsentStops() {
  const t = useUnsentWorkText();
  const { drafts = [], withOffice } = useWorkDrafts();
  const count = drafts.filter(({ done }) => done).length;
  return (
    <>
      {count > 0 && <MarkedStops count={count} />}
      {withOffice.map((number) => (
        <Banner
          key={number}
          tone="warning"
          title={t('withOffice', { number })}
          message={t('withOfficeWhy')}
          action={{
            label: t('ok'),
            onPress: () => workDrafts.setWithOffice(withOffice.filter((other) => other !== number)),
          }}
        />
      ))}
      {drafts.map(
        (draft) =>
          draft.refusal && <RefusedWork key={`${draft.orderId}.${draft.rescheduleCount}`} draft={draft} />,
      )}
    </>
  );
}
