import { useController } from 'react-hook-form';
import { ShowPhoneToggle } from '../../components/ShowPhoneToggle';
import { useWords } from '../../i18n/format';
import { useAdForm } from './adForm';

export function PhoneToggle() {
  const { t } = useWords();
  const { field } = useController({ control: useAdForm().control, name: 'showPhone' });
  return (
    <ShowPhoneToggle label={t('sell.showPhone')} on={!!field.value} onChange={field.onChange} />
  );
}
