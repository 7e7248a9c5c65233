import { addressInputSchema, type Address, type Point } from '@lawn/domain/types/address';
import type { Mower } from '@lawn/domain/types/team';
import { useState } from 'react';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useTeamText } from '../../../providers/language/translations/useTeamText';
import { useChangeMower, useTeam } from '../../../providers/queries/useTeam';
import { useIsOwner } from '../../../providers/session/useIsOwner';
import { locateAddress } from '../../../services/location';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/form/Form';
import { FormText } from '../../ui/form/FormText';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { Grid } from '../../ui/Grid';
import { Map } from '../../ui/Map';
import { Note } from '../../ui/Note';
import { Section } from '../../ui/Section';

function AddressSearch({ onFound }: { onFound: (pin: Point) => void }) {
  const t = useTeamText();
  const [wasNotFound, setWasNotFound] = useState(false);
  const find = async (address: Omit<Address, 'line2'>) => {
    const pin = await locateAddress(address);
    setWasNotFound(!pin);
    if (pin) onFound(pin);
  };
  return (
    <Form schema={addressInputSchema} onSubmit={find}>
      <FormText startsFocused name="line1" autoComplete="off" label={t('street')} />
      <Grid minWidth={110}>
        <FormText name="city" autoComplete="off" label={t('city')} />
        <FormText name="region" autoComplete="off" label={t('state')} />
        <FormText name="postalCode" kind="zip" autoComplete="off" label={t('zip')} />
      </Grid>
      {wasNotFound && <Banner tone="warning" message={t('notFound')} />}
      <SubmitButton variant="secondary" label={t('find')} />
    </Form>
  );
}

function BaseDialog({ mower, onClose }: { mower: Mower; onClose: () => void }) {
  const t = useTeamText();
  const common = useCommonText();
  const change = useChangeMower(mower.id);
  const anotherBase = useTeam().items?.find(({ base }) => base)?.base;
  const [base, setBase] = useState(mower.base);
  const [isSearching, setIsSearching] = useState(!base);
  const found = (pin: Point) => {
    setBase(pin);
    setIsSearching(false);
  };
  const title = t('baseOf', { name: mower.name });
  return (
    <Dialog title={title} onClose={onClose}>
      {isSearching && <AddressSearch onFound={found} />}
      <Map label={title} pin={base} near={anotherBase} onPinChange={setBase} />
      <Note>{t('baseHint')}</Note>
      {!isSearching && <Button variant="quiet" label={t('byAddress')} onPress={() => setIsSearching(true)} />}
      {change.error && <Banner tone="danger" message={change.error.message} />}
      <Button
        writes
        label={common('save')}
        disabled={!base}
        busy={change.isPending}
        onPress={() => change.mutate({ base }, { onSuccess: onClose })}
      />
    </Dialog>
  );
}

export function MowerBase({ mower }: { mower: Mower }) {
  const t = useTeamText();
  const common = useCommonText();
  const [isEditing, setIsEditing] = useState(false);
  const isOwner = useIsOwner();
  const edit = { writes: true, onPress: () => setIsEditing(true) };
  return (
    <Section
      title={t('base')}
      action={
        isOwner &&
        mower.base && (
          <Button
            {...edit}
            variant="quiet"
            size="small"
            label={common('change')}
            aria-label={t('changeBase')}
          />
        )
      }
    >
      {mower.base ? (
        <Map label={t('baseOf', { name: mower.name })} pin={mower.base} height={180} />
      ) : (
        <Banner
          tone="warning"
          title={t('noBase')}
          message={t('noBaseMessage')}
          action={isOwner ? { ...edit, label: t('setBase') } : undefined}
        />
      )}
      {isEditing && <BaseDialog mower={mower} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
