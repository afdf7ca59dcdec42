import type { AdCard } from '@sikka/contract/ads';
import { Linking } from 'react-native';
import { Button, Checkbox, Column, FactTable, Sheet, Text } from '../../../components/ui';
import { useAppDispatch, useAppSelector, useIsMine } from '../../../hooks/store';
import { useToast } from '../../../hooks/useToast';
import { leftToRight, useWords } from '../../../i18n/format';
import { adsApi } from '../../../store/api/ads';
import { stepToggled } from '../../../store/handover';
import { getAuthorityUrl, listHandoverSteps } from './handoverSteps';

interface Props {
  conversationId: string;
  ad: AdCard;
  onClose(): void;
}

export function HandoverSheet({ conversationId, ad, onClose }: Props) {
  const { t } = useWords();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const side = useIsMine(ad.sellerId) ? 'seller' : 'buyer';
  const checkedSteps = useAppSelector(state => state.handover.checkedSteps[conversationId]);
  const { data } = adsApi.useAdQuery({ id: ad.id }, { skip: ad.kind !== 'car' });
  const car = data?.kind === 'car' ? data : undefined;
  const url = getAuthorityUrl(ad);

  return (
    <Sheet title={t('handover.title')} onClose={onClose}>
      <Text variant="small" color="muted">
        {t('handover.intro')}
      </Text>
      {!!car?.vin && <FactTable facts={[{ label: t('specs.vin'), value: leftToRight(car.vin) }]} />}
      <Column gap="sm">
        {listHandoverSteps(ad.kind, side, car?.hasLoan ?? null).map(step => (
          <Checkbox
            key={step}
            label={t(`handover.steps.${step}`)}
            checked={!!checkedSteps?.[step]}
            onChange={() => dispatch(stepToggled({ conversationId, step }))}
          />
        ))}
      </Column>
      {!!url && (
        <Button
          small
          role="link"
          look="tinted"
          icon="open-in-new"
          label={t(`handover.links.${ad.kind}`)}
          onPress={() => Linking.openURL(url).catch(() => toast.show(t('handover.linkFailed')))}
        />
      )}
    </Sheet>
  );
}
