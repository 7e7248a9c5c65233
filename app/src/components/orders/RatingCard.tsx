import { lowRatingStars } from '@lawn/domain/services/paymentRules';
import type { OrderDetail } from '@lawn/domain/types/order';
import { ratingSchema, type Rating } from '@lawn/domain/types/orderRequests';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../providers/connectivity/useIsOnline';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { useOrdersText } from '../../providers/language/translations/useOrdersText';
import { useNav } from '../../providers/navigation/useNav';
import { useOrderAction } from '../../providers/queries/useOrders';
import { touchTarget } from '../../providers/theme/tokens';
import { useColors } from '../../providers/theme/useColors';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { Form } from '../ui/form/Form';
import { FormText } from '../ui/form/FormText';
import { SubmitButton } from '../ui/form/SubmitButton';
import { Note } from '../ui/Note';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function Stars({ value, onChange }: { value: number; onChange: (stars: number) => void }) {
  const t = useOrdersText();
  const colors = useColors();
  const isOnline = useIsOnline();
  return (
    <Row gap={0} role="radiogroup" aria-label={t('howWasIt')}>
      {[1, 2, 3, 4, 5].map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-checked={count === value}
          aria-label={t('stars', { count })}
          disabled={!isOnline}
          onPress={() => onChange(count)}
          style={styles.star}
        >
          <Star
            size={34}
            strokeWidth={1.25}
            color={isOnline ? colors.warning : colors.muted}
            fill={count <= value ? colors.sun : 'none'}
          />
        </Touchable>
      ))}
    </Row>
  );
}

/** One tap rates the job. A comment can follow, and the rating can be changed. */
export function RatingCard({ order: { id, rating } }: { order: OrderDetail }) {
  const t = useOrdersText();
  const common = useCommonText();
  const nav = useNav();
  const isOnline = useIsOnline();
  const rate = useOrderAction(id, 'rating');
  const [isCommenting, setIsCommenting] = useState(false);
  const saveComment = (commented: Rating) => rate.mutateAsync(commented).then(() => setIsCommenting(false));
  return (
    <>
      <Card gap="xs" style={styles.card}>
        <Text live variant="strong" align="center">
          {t(rating ? 'thanks' : 'howWasIt')}
        </Text>
        <Stars
          value={(rate.isPending ? rate.variables : rating)?.stars ?? 0}
          onChange={(stars) => rate.mutate({ stars, comment: rating?.comment })}
        />
        {rating?.comment ? <Text tone="muted" align="center">{`“${rating.comment}”`}</Text> : null}
        {rating && isOnline && (
          <Button
            variant="quiet"
            size="small"
            label={t(rating.comment ? 'editComment' : 'addComment')}
            onPress={() => setIsCommenting(true)}
          />
        )}
        {!isOnline && <Note>{common('needsConnection')}</Note>}
      </Card>
      {rating && rating.stars <= lowRatingStars && (
        <Banner
          tone="warning"
          message={t('sorry')}
          action={{
            label: t('openTicket'),
            onPress: () => nav.to('NewTicket', { orderId: id, category: 'quality' }),
          }}
        />
      )}
      {rating && isCommenting && (
        <Dialog title={t('howWasIt')} onClose={() => setIsCommenting(false)}>
          <Form schema={ratingSchema} initialValues={rating} onSubmit={saveComment}>
            <FormText name="comment" kind="multiline" label={t('comment')} autoFocus />
            <SubmitButton label={common('save')} />
          </Form>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  star: { minWidth: touchTarget, minHeight: touchTarget, alignItems: 'center', justifyContent: 'center' },
});
