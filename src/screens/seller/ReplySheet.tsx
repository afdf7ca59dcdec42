import { zodResolver } from '@hookform/resolvers/zod';
import { replyFields, REVIEW_LENGTH, type Review } from '@sikka/contract/reviews';
import { useForm } from 'react-hook-form';
import { Button, FormText, Sheet } from '../../components/ui';
import { useAskToDiscard } from '../../hooks/useAskToDiscard';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { sellersApi } from '../../store/api/sellers';

export function ReplySheet({ review, onClose }: { review: Review; onClose(): void }) {
  const { t, format } = useWords();
  const toast = useToast();
  const askToDiscard = useAskToDiscard();
  const [saveReply, { isLoading }] = sellersApi.useSaveReplyMutation();
  const savedText = review.reply?.text ?? '';
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(replyFields),
    defaultValues: { text: savedText },
  });

  const postReply = handleSubmit(async ({ text }) => {
    await saveReply({ id: review.id, text }).unwrap();
    toast.show(t('seller.replySaved'));
    onClose();
  });

  async function closeSheet() {
    if (getValues('text') === savedText || (await askToDiscard())) onClose();
  }

  return (
    <Sheet title={t('seller.replyTo', { name: review.author.displayName })} onClose={closeSheet}>
      <FormText
        multiline
        control={control}
        name="text"
        label={t('seller.yourReply')}
        hint={t('seller.textHint', { limit: format.number(REVIEW_LENGTH) })}
        maxLength={REVIEW_LENGTH}
      />
      <Button
        label={t('seller.postReply')}
        busy={isLoading}
        onPress={() => postReply().catch(toast.error)}
      />
    </Sheet>
  );
}
