import { serviceOrderSchema } from '@lawn/domain/types/service';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useServicesText } from '../../../providers/language/translations/useServicesText';
import { useOrderServices } from '../../../providers/queries/useCatalog';
import { useMenuNames } from '../../../providers/queries/useMenuNames';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/form/Form';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useFormField } from '../../ui/form/useFormField';
import { IconButton } from '../../ui/IconButton';
import { ListGroup } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';
import { Row } from '../../ui/Row';

function OrderedServices() {
  const t = useServicesText();
  const namesOf = useMenuNames();
  const { value: codes, onChange } = useFormField<string[]>('codes');
  function move(code: string, to: number) {
    const others = codes.filter((other) => other !== code);
    onChange([...others.slice(0, to), code, ...others.slice(to)]);
  }
  return (
    <ListGroup>
      {codes.map((code, index) => {
        const service = namesOf([code]);
        return (
          <ListItem
            key={code}
            title={service}
            trailing={
              <Row gap={0}>
                <IconButton
                  icon={ArrowUp}
                  label={t('moveUp', { service })}
                  disabled={index === 0}
                  onPress={() => move(code, index - 1)}
                />
                <IconButton
                  icon={ArrowDown}
                  label={t('moveDown', { service })}
                  disabled={index === codes.length - 1}
                  onPress={() => move(code, index + 1)}
                />
              </Row>
            }
          />
        );
      })}
    </ListGroup>
  );
}

export function ServiceOrderDialog({ codes, onClose }: { codes: string[]; onClose: () => void }) {
  const t = useServicesText();
  const common = useCommonText();
  const order = useOrderServices();
  return (
    <Dialog title={t('reorder')} onClose={onClose}>
      <Form
        schema={serviceOrderSchema}
        initialValues={{ codes }}
        onSubmit={(input) => order.mutateAsync(input).then(onClose)}
      >
        <OrderedServices />
        <SubmitButton label={common('save')} />
      </Form>
    </Dialog>
  );
}
