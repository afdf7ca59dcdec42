import { zodResolver } from '@hookform/resolvers/zod';
import type { AdCard } from '@sikka/contract/ads';
import {
  OFFER_LIFETIME_DAYS,
  OFFERS_PER_BUYER,
  offerTerms,
  type ProposalContent,
} from '@sikka/contract/proposals';
import { useForm } from 'react-hook-form';
import { Button, FormText, Notice, Sheet, Text } from '../../../components/ui';
import { useIsMine } from '../../../hooks/store';
import { useToast } from '../../../hooks/useToast';
import { dotted, useWords } from '../../../i18n/format';

interface Props {
  ad: AdCard;
  onSubmit(content: ProposalContent): Promise<void>;
  onClose(): void;
}

function OfferForm({ ad, onSubmit, onClose }: Props) {
  const { t, format } = useWords();
  const toast = useToast();
  const isSeller = useIsMine(ad.sellerId);
  const { control, watch, handleSubmit, formState } = useForm({
    resolver: zodResolver(offerTerms),
    defaultValues: { amountAed: '' },
  });
  const submit = handleSubmit(terms =>
    onSubmit({ kind: 'offer', ...terms }).then(onClose, toast.error),
  );

  const amountAed = offerTerms.safeParse(watch()).data?.amountAed;
  const isAboveAskingPrice = !!amountAed && !!ad.priceAed && amountAed > ad.priceAed;

  return (
    <>
      <Text color="muted">{t('deals.askingPrice', { amount: format.aed(ad.priceAed) })}</Text>
      <FormText
        latin
        autoFocus
        control={control}
        name="amountAed"
        label={t('deals.amount')}
        hint={dotted(format.aed(amountAed), isAboveAskingPrice && t('deals.aboveAskingPrice'))}
        suffix={t('sell.units.aed')}
        inputMode="numeric"
        maxLength={30}
        onSubmitEditing={submit}
      />
      <Notice
        title={t('deals.disclaimer')}
        text={t('deals.lifetime', { days: OFFER_LIFETIME_DAYS })}
      />
      <Button label={t('deals.sendOffer')} busy={formState.isSubmitting} onPress={submit} />
      {!isSeller && (
        <Text variant="caption" color="muted" align="center">
          {ad.reserved
            ? t('deals.reservedNotice')
            : t('deals.allowance', { number: OFFERS_PER_BUYER })}
        </Text>
      )}
    </>
  );
}

export function OfferSheet(props: Props) {
  const { t } = useWords();
  return (
    <Sheet title={t('deals.create.offer')} onClose={props.onClose}>
      <OfferForm {...props} />
    </Sheet>
  );
}
