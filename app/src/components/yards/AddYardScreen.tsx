import { useYardsText } from '../../providers/language/translations/useYardsText';
import { useAddYard } from '../../providers/queries/useYards';
import { YardForm } from './YardForm';

export function AddYardScreen() {
  const t = useYardsText();
  const addYard = useAddYard();
  return <YardForm title={t('add')} onSave={(input) => addYard.mutateAsync(input)} />;
}
