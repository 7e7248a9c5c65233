import { formatPhone } from '@lawn/domain/services/formats';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tag from 'lucide-react-native/icons/tag';
import { useWindowDimensions } from 'react-native';
import { useAuthText } from '../../providers/language/translations/useAuthText';
import { useLanguage } from '../../providers/language/useLanguage';
import { useNav } from '../../providers/navigation/useNav';
import { useBrand } from '../../providers/queries/useBrand';
import { useLayout } from '../../providers/theme/useLayout';
import { useCall } from '../support/useCall';
import { Button } from '../ui/Button';
import { CompanyLogo } from '../ui/CompanyLogo';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { LawnScene } from './LawnScene';

const promises = [
  ['price', Tag],
  ['date', CalendarCheck],
  ['pay', ShieldCheck],
] as const;

export function WelcomeScreen() {
  const t = useAuthText();
  const { name, phone, logo } = useBrand();
  const call = useCall();
  const nav = useNav();
  const { language, choose } = useLanguage();
  const { isLargeText, isWide } = useLayout();
  // On a small phone the picture gives way, so that both buttons show.
  const isShort = useWindowDimensions().height < 720;
  const hero = (
    <Stack style={{ marginBottom: 8 }}>
      <Row wrap={isLargeText} gap={0} justify="between">
        <Row gap="sm" style={{ flexShrink: 1 }}>
          {!isLargeText && <CompanyLogo logo={logo} size={32} />}
          <Text variant="strong">{name}</Text>
        </Row>
        <Button
          variant="quiet"
          size="small"
          label={t('otherLanguage')}
          onPress={() => choose(language === 'en' ? 'es' : 'en')}
        />
      </Row>
      {!isLargeText && <LawnScene height={isShort ? 164 : isWide ? 296 : 240} />}
    </Stack>
  );
  return (
    <Screen title={t('headline')} hero={hero}>
      {promises.map(([promise, icon]) => (
        <Row key={promise}>
          {!isLargeText && <Icon icon={icon} tone="primary" />}
          <Text tone="muted">{t(`promise.${promise}`)}</Text>
        </Row>
      ))}
      <Stack gap="sm" style={{ marginTop: isWide ? 0 : 'auto', paddingTop: 16 }}>
        <Button label={t('signUp')} onPress={() => nav.to('SignUp')} />
        <Button variant="secondary" label={t('signIn')} onPress={() => nav.to('SignIn')} />
        {phone && (
          <Button variant="quiet" icon={Phone} label={formatPhone(phone)} onPress={() => call(phone)} />
        )}
      </Stack>
    </Screen>
  );
}
