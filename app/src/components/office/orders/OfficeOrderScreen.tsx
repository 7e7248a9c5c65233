import { useParams } from '../../../providers/navigation/useParams';
import { OrderPane } from './OrderPane';

export function OfficeOrderScreen() {
  const { id } = useParams<'OrderDetail'>();
  return <OrderPane key={id} id={id} />;
}
