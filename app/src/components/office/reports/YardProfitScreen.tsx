import { hourlyRateSchema, type YardProfit, type YardProfitPage } from '@lawn/domain/types/roads';
import { z } from 'zod';
import { useYardProfitText } from '../../../providers/language/translations/useYardProfitText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useParams } from '../../../providers/navigation/useParams';
import { useYardProfits } from '../../../providers/queries/useRoads';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { EmptyState } from '../../ui/EmptyState';
import { Form } from '../../ui/form/Form';
import { FormMoney } from '../../ui/form/FormMoney';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { ListScreen } from '../../ui/ListScreen';
import { Note } from '../../ui/Note';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { DialogButton } from '../DialogButton';
import { OwnersOnly } from '../OwnersOnly';
import { YardProfitCard } from './YardProfitCard';

const targetSchema = z.object({ cents: hourlyRateSchema });

const renderYard = (yard: YardProfit) => <YardProfitCard yard={yard} />;

function Target({ page }: { page: YardProfitPage }) {
  const t = useYardProfitText();
  const formats = useFormats();
  const nav = useNav();
  return (
    <Card>
      <Row stacks>
        <Stack grow gap={2}>
          <Text variant="heading">{t('target', { amount: formats.money(page.targetCentsPerHour) })}</Text>
          <Note>
            {t('average', { count: page.yardCount, amount: formats.money(page.averageCentsPerHour) })}
          </Note>
        </Stack>
        <DialogButton variant="secondary" label={t('changeTarget')}>
          {(close) => (
            <Dialog title={t('changeTarget')} onClose={close}>
              <Form
                schema={targetSchema}
                initialValues={{ cents: page.targetCentsPerHour }}
                onSubmit={({ cents }) => {
                  close();
                  nav.setParams({ target: String(cents) });
                }}
              >
                <FormMoney name="cents" label={t('targetField')} />
                <SubmitButton label={t('apply')} />
              </Form>
            </Dialog>
          )}
        </DialogButton>
      </Row>
    </Card>
  );
}

function YardProfits() {
  const t = useYardProfitText();
  const query = useYardProfits(hourlyRateSchema.safeParse(Number(useParams<'YardProfit'>().target)).data);
  const page = query.data?.pages[0] as YardProfitPage | undefined;
  return (
    <ListScreen
      title={t('title')}
      subtitle={t('meaning')}
      query={query}
      header={page && page.yardCount > 0 && <Target page={page} />}
      renderItem={renderYard}
      empty={<EmptyState art="chart" title={t('none')} message={t('noneHint')} />}
    />
  );
}

export const YardProfitScreen = () => (
  <OwnersOnly>
    <YardProfits />
  </OwnersOnly>
);
