import { useIsMine } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { Button } from '../ui';
import { useMark } from './useMark';

/** Shows nothing to the seller themselves. */
export function FollowButton({ sellerId }: { sellerId: string }) {
  const { t } = useWords();
  const [on, set] = useMark('follows', sellerId);
  if (useIsMine(sellerId)) return null;
  return (
    <Button
      small
      look={on ? 'quiet' : 'tinted'}
      label={t(on ? 'saved.following' : 'saved.follow')}
      accessibilityHint={on ? t('saved.unfollow') : undefined}
      onPress={() => set(!on)}
    />
  );
}
