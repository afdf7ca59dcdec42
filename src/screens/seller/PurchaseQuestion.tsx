import type { Review } from '@sikka/contract/reviews';
import { Button, Notice, Row } from '../../components/ui';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { sellersApi } from '../../store/api/sellers';

/** Asks the seller whether the author of a review bought from them, as the author states. */
export function PurchaseQuestion({ review }: { review: Review }) {
  const { t } = useWords();
  const toast = useToast();
  const [answerPurchase, { isLoading }] = sellersApi.useAnswerPurchaseMutation();
  return (
    <Notice
      icon="help-circle-outline"
      text={t('seller.didTheyBuy', { name: review.author.displayName })}
    >
      <Row wrap gap="lg">
        {(['confirmed', 'denied'] as const).map(answer => (
          <Button
            key={answer}
            small
            look="plain"
            label={t(`seller.purchaseAnswers.${answer}`)}
            disabled={isLoading}
            onPress={() => answerPurchase({ id: review.id, answer }).unwrap().catch(toast.error)}
          />
        ))}
      </Row>
    </Notice>
  );
}
