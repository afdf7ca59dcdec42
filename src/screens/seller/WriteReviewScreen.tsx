import { zodResolver } from '@hookform/resolvers/zod';
import { REVIEW_LENGTH, reviewFields } from '@sikka/contract/reviews';
import type { SellerProfile } from '@sikka/contract/sellers';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import {
  Avatar,
  Button,
  Column,
  EmptyState,
  Footer,
  FormCheckbox,
  FormText,
  Header,
  Loaded,
  Page,
  Screen,
  Skeleton,
  Text,
} from '../../components/ui';
import { useGoBack } from '../../hooks/useGoBack';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { sellersApi } from '../../store/api/sellers';
import { StarPicker } from './StarPicker';

function ReviewForm({ seller }: { seller: SellerProfile }) {
  const { t, format } = useWords();
  const toast = useToast();
  const goBack = useGoBack();
  const [create, creation] = sellersApi.useCreateReviewMutation();
  const [update, edit] = sellersApi.useUpdateReviewMutation();
  const { myReview } = seller;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reviewFields),
    defaultValues: {
      stars: myReview?.stars ?? 0,
      text: myReview?.text ?? '',
      bought: myReview ? myReview.purchase !== null : seller.soldToMe,
    },
  });
  const posted = creation.isSuccess || edit.isSuccess;

  useLeaveGuard(formState.isDirty && !posted);
  useEffect(() => {
    if (posted) goBack();
  }, [posted, goBack]);

  const post = handleSubmit(async fields => {
    const write = myReview ? update : create;
    await write({ ...fields, id: (myReview ?? seller).id }).unwrap();
    toast.show(t('seller.posted'));
  });

  return (
    <>
      <Page>
        <Column gap="md" align="center">
          <Avatar user={seller} size={64} />
          <Text variant="heading" align="center">
            {t('seller.question', { name: seller.displayName })}
          </Text>
          <StarPicker control={control} />
        </Column>
        <FormCheckbox control={control} name="bought" label={t('seller.bought')} />
        <FormText
          control={control}
          name="text"
          label={t('seller.text')}
          placeholder={t('seller.textExample')}
          hint={t('seller.textHint', { limit: format.number(REVIEW_LENGTH) })}
          multiline
          maxLength={REVIEW_LENGTH}
        />
      </Page>
      <Footer>
        <Button
          label={t(myReview ? 'common.save' : 'seller.post')}
          busy={formState.isSubmitting}
          onPress={() => post().catch(toast.error)}
        />
      </Footer>
    </>
  );
}

export function WriteReviewScreen({ route }: ScreenProps<'WriteReview'>) {
  const { t } = useWords();
  const query = sellersApi.useSellerQuery({ id: route.params.id });
  const title = t(query.currentData?.myReview ? 'seller.edit' : 'seller.write');
  return (
    <Screen header={<Header title={title} />}>
      <Loaded query={query} skeleton={<Skeleton inset heights={[200, 160]} />}>
        {seller =>
          seller.mayReview || seller.myReview ? (
            <ReviewForm seller={seller} />
          ) : (
            <EmptyState icon="chat-outline" title={t('seller.errors.chatFirst')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
