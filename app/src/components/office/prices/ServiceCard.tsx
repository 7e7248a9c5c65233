import { formatMonths } from '@lawn/domain/services/serviceMonths';
import { nameOf } from '@lawn/domain/services/serviceNames';
import { sizeTierSchema, type ServicePrice } from '@lawn/domain/types/price';
import type { Service } from '@lawn/domain/types/service';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useDomainText } from '../../../providers/language/translations/useDomainText';
import { useMenuText } from '../../../providers/language/translations/useMenuText';
import { usePriceSettingsText } from '../../../providers/language/translations/usePriceSettingsText';
import { useServicesText } from '../../../providers/language/translations/useServicesText';
import { useFormats } from '../../../providers/language/useFormats';
import { useLanguage } from '../../../providers/language/useLanguage';
import { useIsOwner } from '../../../providers/session/useIsOwner';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ValueRow } from '../../ui/ValueRow';
import { findPrice } from './priceGrid';
import { ServiceDialog } from './ServiceDialog';

type Props = { service: Service; prices: ServicePrice[] };

function SizeRows({ service, prices }: Props) {
  const t = usePriceSettingsText();
  const names = useDomainText();
  const formats = useFormats();
  return sizeTierSchema.options.map((sizeTier) => {
    const price = findPrice(prices, service.code, sizeTier);
    const size = names(`size.${sizeTier}`);
    return price?.active ? (
      <ValueRow
        key={sizeTier}
        label={`${size} · ${formats.minutes(price.minutes)}`}
        value={formats.money(price.priceCents)}
      />
    ) : (
      <ValueRow key={sizeTier} label={size} value={t('notOffered')} tone="muted" />
    );
  });
}

export function ServiceCard({ service, prices }: Props) {
  const t = useServicesText();
  const menuText = useMenuText();
  const { language } = useLanguage();
  const isOwner = useIsOwner();
  const [isEditing, setIsEditing] = useState(false);
  const { retired, byQuote, taxable, months, mowerIds } = service;
  const name = nameOf(service)[language];
  const limits = [
    byQuote && menuText('byQuote'),
    !taxable && t('untaxed'),
    formatMonths(months, language),
    mowerIds && t('mowerCount', { count: mowerIds.length }),
  ];
  const marks = retired ? [t('retired')] : limits.filter((mark) => typeof mark === 'string');
  return (
    <Card style={{ flexGrow: 1 }}>
      <Row gap="sm" justify="between">
        <Stack grow>
          <Text variant="strong" tone={retired ? 'muted' : 'text'}>
            {name}
          </Text>
        </Stack>
        {isOwner && (
          <Stack style={{ margin: -12 }}>
            <IconButton
              icon={PencilIcon}
              label={t('edit', { service: name })}
              onPress={() => setIsEditing(true)}
            />
          </Stack>
        )}
      </Row>
      {!retired && !byQuote && <SizeRows service={service} prices={prices} />}
      {marks.length > 0 && (
        <Row wrap gap="xs">
          {marks.map((mark) => (
            <Chip key={mark} label={mark} />
          ))}
        </Row>
      )}
      {isEditing && <ServiceDialog service={service} prices={prices} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
