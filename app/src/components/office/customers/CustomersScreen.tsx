import { formatPhone } from '@lawn/domain/services/formats';
import type { CustomerListItem } from '@lawn/domain/types/office';
import UploadIcon from 'lucide-react-native/icons/upload';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import { useCallback, useState } from 'react';
import { useCustomersText } from '../../../providers/language/translations/useCustomersText';
import { useNav } from '../../../providers/navigation/useNav';
import { useParams } from '../../../providers/navigation/useParams';
import { useCustomerSearch } from '../../../providers/queries/useCustomers';
import { useOfficeCounts } from '../../../providers/queries/useOffice';
import { Avatar } from '../../ui/Avatar';
import { useIsOwner } from '../../../providers/session/useIsOwner';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Checkbox } from '../../ui/Checkbox';
import { EmptyState } from '../../ui/EmptyState';
import { ListItem } from '../../ui/ListItem';
import { ListScreen } from '../../ui/ListScreen';
import { Note } from '../../ui/Note';
import { SplitView } from '../../ui/SplitView';
import { MoveInButton } from '../import/MoveInButton';
import { SearchField } from '../SearchField';
import { useChoose } from '../useChoose';
import { CustomerPane } from './CustomerPane';
import { NewCustomerDialog } from './NewCustomerDialog';
import { PinsNotice } from './PinsNotice';

type RowProps = { customer: CustomerListItem; selected: boolean; onOpen: (id: string) => void };

function CustomerRow({ customer, selected, onOpen }: RowProps) {
  const t = useCustomersText();
  const { name, phone, email, address, yardCount } = customer;
  return (
    <ListItem
      leading={<Avatar name={name} />}
      title={name}
      subtitle={phone ? formatPhone(phone) : email}
      selected={selected}
      onPress={() => onOpen(customer.id)}
    >
      {address && (
        <Note>
          {yardCount > 1 ? t('moreYards', { address: address.line1, count: yardCount - 1 }) : address.line1}
        </Note>
      )}
    </ListItem>
  );
}

export function CustomersScreen() {
  const t = useCustomersText();
  const nav = useNav();
  const isOwner = useIsOwner();
  const choose = useChoose();
  const { id } = useParams<'Customers'>();
  const [q, setQ] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const [onlyWaiting, setOnlyWaiting] = useState(false);
  const waitingCount = useOfficeCounts().data?.waitingCustomers ?? 0;
  const offersWaiting = waitingCount > 0 && !q;
  const customers = useCustomerSearch(q, offersWaiting && onlyWaiting ? 'waiting' : undefined);

  const open = (customer: { id: string }) => {
    setIsAdding(false);
    choose(customer.id);
  };

  const renderCustomer = useCallback(
    (customer: CustomerListItem, isChosen: boolean) => (
      <CustomerRow customer={customer} selected={isChosen} onOpen={choose} />
    ),
    [choose],
  );

  const list = (
    <ListScreen
      title={t('title')}
      header={
        <>
          <SearchField label={t('search')} onSearch={setQ} />
          <ButtonRow>
            <Button
              variant="secondary"
              size="small"
              icon={UserPlusIcon}
              label={t('new')}
              onPress={() => setIsAdding(true)}
            />
            {isOwner && (
              <Button
                variant="secondary"
                size="small"
                icon={UploadIcon}
                label={t('import')}
                onPress={() => nav.to('Import')}
              />
            )}
          </ButtonRow>
          <PinsNotice />
          {offersWaiting && <MoveInButton />}
          {offersWaiting && (
            <Checkbox
              label={t('onlyWaiting', { count: waitingCount })}
              value={onlyWaiting}
              onChange={setOnlyWaiting}
            />
          )}
        </>
      }
      query={customers}
      renderItem={renderCustomer}
      empty={
        q ? (
          <EmptyState art="search" title={t('noMatches')} message={t('noMatchesMessage')} />
        ) : (
          <EmptyState art="people" title={t('noCustomers')} message={t('noCustomersMessage')} />
        )
      }
    />
  );
  return (
    <>
      <SplitView
        list={list}
        detail={id ? <CustomerPane key={id} id={id} /> : null}
        placeholder={customers.items?.length ? <EmptyState art="people" title={t('pick')} /> : null}
        onClose={() => choose()}
      />
      {isAdding && (
        <NewCustomerDialog
          failedSearch={customers.items?.length === 0 ? q : ''}
          onOpen={open}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
