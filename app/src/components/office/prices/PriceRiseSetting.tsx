import { useToast } from '../../../providers/feedback/useToast';
import { useSeasonSettingsText } from '../../../providers/language/translations/useSeasonSettingsText';
import { useNav } from '../../../providers/navigation/useNav';
import { useCallOffPriceRise, usePriceRise } from '../../../providers/queries/usePriceRise';
import { useIsOwner } from '../../../providers/session/useIsOwner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useRiseWords } from './useRiseWords';

export function PriceRiseSetting() {
  const t = useSeasonSettingsText();
  const wordsOf = useRiseWords();
  const nav = useNav();
  const toast = useToast();
  const isOwner = useIsOwner();
  const callOff = useCallOffPriceRise();
  return (
    <Section
      title={t('rise')}
      action={
        isOwner && (
          <Button variant="quiet" size="small" label={t('raise')} onPress={() => nav.to('RaisePrices')} />
        )
      }
    >
      <QueryView query={usePriceRise()}>
        {({ rise }) => (
          <Card>
            <Text tone={rise?.isMade === false ? 'text' : 'muted'}>
              {rise ? t(rise.isMade ? 'riseMade' : 'riseComing', wordsOf(rise)) : t('noRise')}
            </Text>
            {isOwner && rise?.isMade === false && (
              <Button
                writes
                variant="secondary"
                size="small"
                label={t('callOff')}
                busy={callOff.isPending}
                onPress={() => callOff.mutate(undefined, { onSuccess: () => toast(t('calledOff')) })}
              />
            )}
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
