import { useEffect, useState } from 'react';
import { useIsOnline } from '../../providers/connectivity/useIsOnline';
import { useOrder, useOrders } from '../../providers/queries/useOrders';
import { usePaymentMethods } from '../../providers/queries/usePaymentMethods';
import { useCatalog } from '../../providers/queries/useCatalog';
import { useTicket, useTickets } from '../../providers/queries/useTickets';
import { useYards } from '../../providers/queries/useYards';

const newestCount = 5;
const startMs = 1500;
const endMs = 10_000;

function OrderCopy({ id }: { id: string }) {
  useOrder(id);
  return null;
}

function TicketCopy({ id }: { id: string }) {
  useTicket(id, endMs);
  return null;
}

function Copies() {
  useYards();
  useCatalog();
  usePaymentMethods();
  const orders = useOrders().items?.slice(0, newestCount);
  const tickets = useTickets().items?.slice(0, newestCount);
  return [
    orders?.map(({ id }) => <OrderCopy key={id} id={id} />),
    tickets?.map(({ id }) => <TicketCopy key={id} id={id} />),
  ];
}

/** Once the first screen is up, asks for what a homeowner's other screens show, so that they open offline too. */
export function OfflineCopy() {
  const isOnline = useIsOnline();
  const [isCopying, setIsCopying] = useState(false);
  useEffect(() => {
    if (!isOnline) return;
    const timers = [
      setTimeout(() => setIsCopying(true), startMs),
      setTimeout(() => setIsCopying(false), endMs),
    ];
    return () => timers.forEach(clearTimeout);
  }, [isOnline]);
  return isCopying && <Copies />;
}
