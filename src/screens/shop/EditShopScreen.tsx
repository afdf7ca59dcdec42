import { zodResolver } from '@hookform/resolvers/zod';
import { getChangedFields } from '@sikka/contract/merge';
import {
  SHOP_ADDRESS_LENGTH,
  SHOP_DESCRIPTION_LENGTH,
  shopFields,
  type Shop,
} from '@sikka/contract/shops';
import { useController, useForm } from 'react-hook-form';
import { ShowPhoneToggle } from '../../components/ShowPhoneToggle';
import { Button, Footer, FormText, Loaded, Page, Skeleton } from '../../components/ui';
import { useLatestDefaults } from '../../hooks/useLatestDefaults';
import { useLeaveOnceSaved } from '../../hooks/useLeaveOnceSaved';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { sellersApi } from '../../store/api/sellers';
import { shopsApi } from '../../store/api/shops';
import { OpeningHoursField } from './OpeningHoursField';
import { PinField } from './PinField';
import { TraderScreen } from './TraderScreen';

function ShopForm({ shop }: { shop: Shop }) {
  const { t } = useWords();
  const toast = useToast();
  const [updateShop, { isSuccess: isSaved }] = shopsApi.useUpdateShopMutation();
  const form = useForm({ resolver: zodResolver(shopFields), defaultValues: shop });
  const { control, handleSubmit, formState } = form;
  const { defaultValues, isDirty, isSubmitting } = formState;
  const { field: pin } = useController({ control, name: 'pin' });
  const { field: hours } = useController({ control, name: 'openingHours' });
  const { field: showPhone } = useController({ control, name: 'showPhone' });

  useLatestDefaults(form, shop);
  useLeaveOnceSaved({ isDirty, isSaved });

  // Unchanged fields are omitted, which keeps edits made on another device.
  const saveShop = handleSubmit(async values => {
    await updateShop(getChangedFields(values, defaultValues)).unwrap();
    toast.show(t('shop.saved'));
  });

  return (
    <>
      <Page>
        <FormText
          multiline
          control={control}
          name="description"
          label={t('shop.description')}
          placeholder={t('shop.descriptionExample')}
          maxLength={SHOP_DESCRIPTION_LENGTH}
        />
        <FormText
          control={control}
          name="address"
          label={t('shop.address')}
          placeholder={t('shop.addressExample')}
          maxLength={SHOP_ADDRESS_LENGTH}
        />
        <PinField pin={pin.value} onChange={pin.onChange} />
        <ShowPhoneToggle
          label={t('shop.showPhone')}
          on={showPhone.value}
          onChange={showPhone.onChange}
        />
        <OpeningHoursField hours={hours.value} onChange={hours.onChange} />
      </Page>
      <Footer>
        <Button
          label={t('common.save')}
          busy={isSubmitting}
          onPress={() => saveShop().catch(toast.error)}
        />
      </Footer>
    </>
  );
}

function ShopEditor({ traderId }: { traderId: string }) {
  const query = sellersApi.useSellerQuery({ id: traderId });
  return (
    <Loaded query={query} skeleton={<Skeleton inset heights={[140, 72, 64, 300]} />}>
      {({ shop }) => shop && <ShopForm shop={shop} />}
    </Loaded>
  );
}

export function EditShopScreen() {
  const { t } = useWords();
  return (
    <TraderScreen title={t('shop.title')}>{({ id }) => <ShopEditor traderId={id} />}</TraderScreen>
  );
}
