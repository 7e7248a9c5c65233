import type { PaymentMethod } from '@lawn/domain/types/payment';
import { useEffect, useRef, useState } from 'react';
import { useColorScheme } from 'react-native';
import { useCardsText } from '../../providers/language/translations/useCardsText';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { useLanguage } from '../../providers/language/useLanguage';
import { useAddPaymentMethod } from '../../providers/queries/usePaymentMethods';
import { useLayout } from '../../providers/theme/useLayout';
import { cardPageUrl, readCardPageMessage, retryMessage } from '../../services/cardPage';
import type { CardPageHandle } from '../../types/cardPage';
import { Banner } from '../ui/Banner';
import { ScrolledIntoView } from '../ui/ScrolledIntoView';
import { Skeleton } from '../ui/Skeleton';
import { Stack } from '../ui/Stack';
import { CardPage } from './CardPage';

const loadTimeoutMs = 10_000;

type Props = { onAdded: (card: PaymentMethod) => void; onReload: () => void };

/** Shows the server's card page, and saves the nonce that it gives. The number itself never reaches the app. */
export function CardForm({ onAdded, onReload }: Props) {
  const t = useCardsText();
  const common = useCommonText();
  const { language } = useLanguage();
  const { fontScale } = useLayout();
  const theme = useColorScheme() === 'dark' ? 'dark' : 'light';
  // Another address would load the page again and lose what was typed.
  const [url] = useState(() => cardPageUrl({ language, theme, scale: fontScale }));
  const page = useRef<CardPageHandle>(null);
  const [height, setHeight] = useState(0);
  const [isOverdue, setIsOverdue] = useState(false);
  const adding = useAddPaymentMethod();

  useEffect(() => {
    const timer = setTimeout(() => setIsOverdue(true), loadTimeoutMs);
    return () => clearTimeout(timer);
  }, []);

  const onMessage = (senderUrl: string, data: unknown) => {
    const message = readCardPageMessage(senderUrl, data);
    if (message?.type === 'height') setHeight(Math.ceil(message.height));
    if (message?.type === 'nonce')
      adding.mutate(message.nonce, { onSuccess: onAdded, onError: () => page.current?.send(retryMessage) });
  };

  return (
    <Stack gap="sm">
      {height === 0 &&
        (isOverdue ? (
          <Banner
            tone="danger"
            message={t('formFailed')}
            action={{ label: common('retry'), onPress: onReload }}
          />
        ) : (
          <Skeleton />
        ))}
      <CardPage
        ref={page}
        url={url}
        label={t('formLabel')}
        height={Math.max(height, 1)}
        onMessage={onMessage}
      />
      {adding.error && (
        <ScrolledIntoView>
          <Banner tone="danger" message={adding.error.message} />
        </ScrolledIntoView>
      )}
    </Stack>
  );
}
