import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Notice, Row } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/store';
import { useWords } from '../../../i18n/format';
import { useStack } from '../../../navigation/routes';
import { discardDraft } from '../../../store/adEditActions';
import { vinApi } from '../../../store/api/vin';
import { space } from '../../../theme';
import { useAdForm } from '../adForm';
import type { StepProps } from '../editor/step';

/** Offers to open the seller's other unsold ad for the car in this draft. */
export function OwnAdNotice({ ad, editKey, files, autofill: { vin } }: StepProps) {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const stack = useStack();
  const form = useAdForm();
  const [isOpening, setIsOpening] = useState(false);
  const isDraft = !ad || ad.status === 'draft';
  const { currentData } = vinApi.useOwnAdsWithVinQuery(vin && isDraft ? { vin } : skipToken);
  const otherAd = currentData?.items.find(({ id }) => id !== ad?.id);
  if (!otherAd) return null;

  const openOtherAd = async () => {
    setIsOpening(true);
    const { color, priceAed, mileageKm, description } = form.getValues();
    const hasSellerInput =
      files.length > 0 || [color, priceAed, mileageKm, description].some(Boolean);
    if (!hasSellerInput) await dispatch(discardDraft(editKey));
    stack.replace(otherAd.status === 'draft' ? 'SellCar' : 'Ad', { id: otherAd.id });
  };

  const wording = otherAd.status === 'draft' ? 'sell.ownDraft' : 'sell.ownAd';
  return (
    <Notice icon="content-duplicate" text={t(`${wording}.text`)}>
      <Row style={styles.action}>
        <Button small label={t(`${wording}.open`)} busy={isOpening} onPress={openOtherAd} />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ action: { marginTop: space.sm } });
