import type { Yard } from '@lawn/domain/types/yard';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { useYardsText } from '../../providers/language/translations/useYardsText';
import { useNav } from '../../providers/navigation/useNav';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Dialog } from '../ui/Dialog';
import { ListItem } from '../ui/ListItem';
import { RadioCards } from '../ui/RadioCards';
import { Text } from '../ui/Text';
import { useYardSummary } from '../yards/useYardSummary';
import { streetOf } from '../yards/yardFacts';

type Props = { yards: Yard[]; value: Yard; onChange: (id: string) => void; onAdding: () => void };

export function YardChooser({ yards, value, onChange, onAdding }: Props) {
  const t = useBookingText();
  const common = useCommonText();
  const yardText = useYardsText();
  const nav = useNav();
  const summaryOf = useYardSummary();
  const [isOpen, setIsOpen] = useState(false);

  const choose = (id: string) => {
    setIsOpen(false);
    onChange(id);
  };
  const leaveFor = (screen: 'AddYard' | 'Yards') => {
    setIsOpen(false);
    onAdding();
    nav.to(screen);
  };

  return (
    <>
      <ListItem
        title={streetOf(value)}
        subtitle={summaryOf(value)}
        trailing={
          <Text variant="strong" tone="primary">
            {common('change')}
          </Text>
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog dismissable title={t('whichYard')} onClose={() => setIsOpen(false)}>
          <RadioCards
            hideLabel
            label={t('whichYard')}
            value={value.id}
            onChange={choose}
            options={yards.map((yard) => ({
              value: yard.id,
              label: streetOf(yard),
              description: summaryOf(yard),
            }))}
          />
          <ButtonRow>
            <Button
              variant="secondary"
              icon={Plus}
              label={yardText('add')}
              onPress={() => leaveFor('AddYard')}
            />
            <Button variant="secondary" label={t('manageYards')} onPress={() => leaveFor('Yards')} />
          </ButtonRow>
        </Dialog>
      )}
    </>
  );
}
