import { View } from 'react-native';
import { Icon, type IconName } from '../../components/ui';
import { useWords } from '../../i18n/format';
import type { Color } from '../../theme';
import type { Mark } from './entries';

const icons: Record<Mark, IconName> = {
  queued: 'clock-outline',
  sent: 'check',
  read: 'check-all',
  failed: 'alert-circle',
};

export function MarkIcon({ mark, color }: { mark: Mark; color: Color }) {
  const { t } = useWords();
  return (
    <View accessible role="img" aria-label={t(`chat.marks.${mark}`)}>
      <Icon name={icons[mark]} size={15} color={color} />
    </View>
  );
}
