import type { Yard, YardChange, YardInput } from '@lawn/domain/types/yard';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm } from 'react-final-form';
import { useConfirm } from '../../providers/feedback/useConfirm';
import { useToast } from '../../providers/feedback/useToast';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { useYardsText } from '../../providers/language/translations/useYardsText';
import { useNav } from '../../providers/navigation/useNav';
import { useParams } from '../../providers/navigation/useParams';
import { useChangeYard, useDeleteYard, useYards } from '../../providers/queries/useYards';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScrolledIntoView } from '../ui/ScrolledIntoView';
import { YardForm } from './YardForm';

/** Only what was edited, so that a form opened from an old copy cannot undo a change made elsewhere. */
function changesTo(yard: Yard, { lat, lng, ...details }: YardInput): YardChange {
  const edited = Object.fromEntries(
    Object.entries(details).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(yard[field as keyof Yard]),
    ),
  );
  return lat === yard.lat && lng === yard.lng ? edited : { ...edited, lat, lng };
}

function DeleteYard({ yard }: { yard: Yard }) {
  const t = useYardsText();
  const nav = useNav();
  const confirm = useConfirm();
  const toast = useToast();
  const form = useForm();
  const deletion = useDeleteYard(yard.id);

  const askAndDelete = async () => {
    const question = {
      title: t('deleteTitle', { street: yard.line1 }),
      message: t('deleteMessage'),
      confirmLabel: t('delete'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    deletion.mutate(undefined, {
      onSuccess() {
        // Edits to a yard that has gone are not worth asking about.
        form.reset();
        toast(t('deleted'));
        nav.back();
      },
    });
  };

  return (
    <>
      <Divider />
      {deletion.error && (
        <ScrolledIntoView>
          <Banner tone="danger" message={deletion.error.message} />
        </ScrolledIntoView>
      )}
      <Button
        writes
        variant="danger"
        icon={Trash}
        label={t('delete')}
        busy={deletion.isPending}
        onPress={() => void askAndDelete()}
      />
    </>
  );
}

function EditYard({ id }: { id: string }) {
  const t = useYardsText();
  const common = useCommonText();
  const query = useYards();
  const changeYard = useChangeYard(id);
  // Keeps the yard as it first loaded, so that the form stays if a refresh no longer finds it.
  const [yard, setYard] = useState<Yard>();
  const listed = query.data?.items.find((item) => item.id === id);
  if (listed && !yard) setYard(listed);

  if (!yard)
    return (
      <Screen title={t('editTitle')}>
        <QueryView query={query}>
          {() => <EmptyState art="search" title={common('missingTitle')} message={t('gone')} />}
        </QueryView>
      </Screen>
    );
  return (
    <YardForm
      title={t('editTitle')}
      yard={yard}
      onSave={(input) => changeYard.mutateAsync(changesTo(yard, input))}
    >
      <DeleteYard yard={yard} />
    </YardForm>
  );
}

export function EditYardScreen() {
  const { id } = useParams<'EditYard'>();
  return <EditYard key={id} id={id} />;
}
