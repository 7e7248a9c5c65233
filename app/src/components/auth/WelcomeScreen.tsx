import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tag from 'lucide-react-native/icons/tag';
import { useWindowDimensions } from 'react-native';
import { useAuthText } from '../../providers/language/translations/useAuthText';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { useLanguage } from '../../providers/language/useLanguage';
import { useNav } from '../../providers/navigation/useNav';
import { useLayout } from '../../providers/theme/useLayout';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Logo } from '../ui/Logo';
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
  const common = useCommonText();
  const nav = useNav();
  const { language, choose } = useLanguage();
  const { isLargeText, isWide } = useLayout();
  // On a small phone the picture gives way, so that both buttons show.
  const isShort = useWindowDimensions().height < 720;
  const hero = (
    <Stack style={{ marginBottom: 8 }}>
      <Row wrap gap={0} justify="between">
        <Row gap="sm" style={{ flexShrink: 1 }}>
          {!isLargeText && <Logo size={32} />}
          <Text variant="strong">{common('appName')}</Text>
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
      {promises.map(([name, icon]) => (
        <Row key={name}>
          {!isLargeText && <Icon icon={icon} tone="primary" />}
          <Text tone="muted">{t(`promise.${name}`)}</Text>
        </Row>
      ))}
      <Stack gap="sm" style={{ marginTop: isWide ? 0 : 'auto', paddingTop: 16 }}>
        <Button label={t('signUp')} onPress={() => nav.to('SignUp')} />
        <Button variant="secondary" label={t('signIn')} onPress={() => nav.to('SignIn')} />
      </Stack>
    </Screen>
  );
}
