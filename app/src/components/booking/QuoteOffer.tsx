import { nameOf } from '@lawn/domain/services/serviceNames';
import type { Service } from '@lawn/domain/types/service';
import type { Yard } from '@lawn/domain/types/yard';
import { useMenuText } from '../../providers/language/translations/useMenuText';
import { useLanguage } from '../../providers/language/useLanguage';
import { useNav } from '../../providers/navigation/useNav';
import { Banner } from '../ui/Banner';
import { ListItem } from '../ui/ListItem';

type Props = { yard: Pick<Yard, 'id'>; service?: Service };

/** A service that has no list price, or without `service` a lawn that is too large for any. */
export function QuoteOffer({ yard, service }: Props) {
  const t = useMenuText();
  const { language } = useLanguage();
  const nav = useNav();
  const about = service && nameOf(service)[language];
  const ask = () => nav.to('NewQuote', { yardId: yard.id, about });
  return about ? (
    <ListItem title={about} subtitle={t('byQuote')} onPress={ask} />
  ) : (
    <Banner
      title={t('tooLarge')}
      message={t('tooLargeMessage')}
      action={{ label: t('askForQuote'), onPress: ask }}
    />
  );
}
