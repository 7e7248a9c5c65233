import { requestQuoteSchema, type RequestQuote } from '@lawn/domain/types/quote';
import type { Yard } from '@lawn/domain/types/yard';
import { useRef } from 'react';
import { useQuotesText } from '../../providers/language/translations/useQuotesText';
import { useNav } from '../../providers/navigation/useNav';
import { useParams } from '../../providers/navigation/useParams';
import { usePhotoDrafts } from '../../providers/photos/usePhotoDrafts';
import { useRequestQuote } from '../../providers/queries/useQuotes';
import { useYards } from '../../providers/queries/useYards';
import { useUser } from '../../providers/session/useUser';
import { DraftPhotos } from '../photos/DraftPhotos';
import { Form } from '../ui/form/Form';
import { FormField } from '../ui/form/FormField';
import { FormText } from '../ui/form/FormText';
import { SubmitButton } from '../ui/form/SubmitButton';
import { QueryPlaceholder } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { Select } from '../ui/Select';
import { Stack } from '../ui/Stack';
import { NoYards } from '../yards/NoYards';
import { streetOf } from '../yards/yardFacts';

function RequestForm({ yards }: { yards: Yard[] }) {
  const t = useQuotesText();
  const nav = useNav();
  const { yardId, about } = useParams<'NewQuote'>();
  const isAgent = useUser().role === 'agent';
  const request = useRequestQuote();
  const photos = usePhotoDrafts('quotes');
  // If a photo fails, sending again adds it to the same request.
  const madeId = useRef<string>(undefined);

  async function send(input: RequestQuote) {
    const id = madeId.current ?? (await request.mutateAsync(input)).id;
    madeId.current = id;
    await photos.sendTo(id);
    nav.replace(isAgent ? 'Quotes' : 'Quote', { id });
  }

  const options = yards.map((yard) => ({ value: yard.id, label: streetOf(yard) }));
  const yard = yards.find(({ id }) => id === yardId) ?? yards[0];
  return (
    <Form schema={requestQuoteSchema} initialValues={{ yardId: yard?.id, request: about }} onSubmit={send}>
      <Screen title={t('ask')} footer={<SubmitButton label={t('send')} />}>
        <Stack gap="lg">
          <FormField name="yardId">
            {(field) => <Select {...field} label={t('yard')} options={options} />}
          </FormField>
          <FormText name="request" kind="multiline" label={t('request')} hint={t('requestHint')} />
          <DraftPhotos photos={photos} />
        </Stack>
      </Screen>
    </Form>
  );
}

export function NewQuoteScreen() {
  const t = useQuotesText();
  const query = useYards();
  const yards = query.data?.items;
  if (yards?.length) return <RequestForm yards={yards} />;
  return <Screen title={t('ask')}>{yards ? <NoYards /> : <QueryPlaceholder query={query} />}</Screen>;
}
