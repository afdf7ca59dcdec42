import type { Target } from '@sikka/contract/reports';
import { useState, type ComponentProps } from 'react';
import { useUser } from '../../hooks/store';
import { useWithAccount } from '../../hooks/useWithAccount';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { MenuButton, type MenuItem } from '../ui';
import { ReportSheet } from './ReportSheet';

interface Props extends Omit<ComponentProps<typeof MenuButton>, 'items'> {
  target: Target;
  /** The chat that a user is reported from. */
  conversationId?: string;
  /** The menu's other items, which come first. */
  items?: MenuItem[];
}

/** The menu on someone else's ad, review or profile: Report, and for a moderator its case. */
export function ReportMenu({ target, conversationId, items = [], ...button }: Props) {
  const { t } = useWords();
  const stack = useStack();
  const withAccount = useWithAccount();
  const isModerator = useUser()?.role === 'moderator';
  // Held from the press, because a list can give this row to another review meanwhile.
  const [reported, setReported] = useState<Target>();

  const moderate: MenuItem = {
    icon: 'shield-search',
    label: t('moderation.moderate'),
    onPress: () => stack.push('Case', target),
  };
  const report: MenuItem = {
    icon: 'flag-outline',
    label: t(`report.title.${target.targetType}`),
    destructive: true,
    onPress: () => withAccount(() => setReported(target)),
  };

  return (
    <>
      <MenuButton {...button} items={[...items, report, ...(isModerator ? [moderate] : [])]} />
      {reported && (
        <ReportSheet
          about={{ ...reported, conversationId }}
          onClose={() => setReported(undefined)}
        />
      )}
    </>
  );
}
