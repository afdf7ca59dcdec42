import { PinPicker, type PinPickerProps } from '../../components/map/PinPicker';
import { useWords } from '../../i18n/format';

export function LocationPicker(props: Pick<PinPickerProps, 'onPick' | 'onClose'>) {
  const { t } = useWords();
  return (
    <PinPicker
      title={t('chat.shareLocation')}
      safetyTip={t('chat.meetingTip')}
      confirmLabel={t('chat.sendLocation')}
      {...props}
    />
  );
}
