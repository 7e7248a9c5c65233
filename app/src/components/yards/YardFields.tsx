import { mostSquareFeet } from '@lawn/domain/services/lawnSizes';
import { sizeTierSchema } from '@lawn/domain/types/price';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDomainText } from '../../providers/language/translations/useDomainText';
import { useYardsText } from '../../providers/language/translations/useYardsText';
import { useFormats } from '../../providers/language/useFormats';
import { useParams } from '../../providers/navigation/useParams';
import { useActingFor } from '../../providers/session/useActingFor';
import { useLayout } from '../../providers/theme/useLayout';
import { Checkbox } from '../ui/Checkbox';
import { FormField } from '../ui/form/FormField';
import { FormText } from '../ui/form/FormText';
import { RadioCards } from '../ui/RadioCards';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { WeekdayPicker } from '../ui/WeekdayPicker';
import { LargerLawnField } from './LargerLawnField';
import { ZipField } from './ZipField';

/** `children` go beneath the address. */
export function YardFields({ children }: { children?: ReactNode }) {
  const t = useYardsText();
  const names = useDomainText();
  const formats = useFormats();
  const { focus } = useParams<'EditYard'>();
  const half = useLayout().isLargeText ? undefined : styles.half;
  // The address that an agent's device would fill in is the agent's own.
  const filling = useActingFor() ? ({ autoComplete: 'off', textContentType: 'none' } as const) : undefined;
  const limits = {
    small: formats.number(mostSquareFeet.small),
    medium: formats.number(mostSquareFeet.medium),
  };
  const sizes = sizeTierSchema.options.map((value) => ({
    value,
    label: names(`size.${value}`),
    description: t(`area.${value}`, limits),
  }));
  return (
    <>
      <FormText
        name="line1"
        label={t('line1')}
        autoComplete="address-line1"
        autoCapitalize="words"
        {...filling}
      />
      <FormText name="line2" label={t('line2')} autoComplete="address-line2" {...filling} />
      <FormText
        name="city"
        label={t('city')}
        textContentType="addressCity"
        autoCapitalize="words"
        {...filling}
      />
      <Row stacks align="start">
        <View style={half}>
          <ZipField label={t('postalCode')} {...filling} />
        </View>
        <View style={half}>
          <FormText
            name="region"
            label={t('region')}
            textContentType="addressState"
            autoCapitalize="characters"
            autoCorrect={false}
            {...filling}
          />
        </View>
      </Row>
      {children}
      <Section title={t('size')}>
        <FormField name="sizeTier">
          {(field) => (
            <RadioCards
              {...field}
              hideLabel
              label={t('size')}
              error={field.error && t('sizeNeeded')}
              options={sizes}
            />
          )}
        </FormField>
        <LargerLawnField />
      </Section>
      <Section title={t('forMower')}>
        <FormText
          name="gateNotes"
          kind="multiline"
          label={t('gateNotes')}
          hint={t('gateNotesHint')}
          autoFocus={focus === 'gateNotes'}
        />
        <FormField name="hasDog">{(field) => <Checkbox {...field} label={t('hasDog')} />}</FormField>
        <FormField name="avoidWeekdays">
          {(field) => <WeekdayPicker {...field} label={t('avoidWeekdays')} />}
        </FormField>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
