import type { AdCard } from '@sikka/contract/ads';
import { useState, type ComponentProps } from 'react';
import { useOwnerActions } from '../../hooks/useOwnerActions';
import { useWords } from '../../i18n/format';
import { MarkSoldSheet } from '../sale/MarkSoldSheet';
import { MenuButton } from '../ui';

interface Props extends Pick<ComponentProps<typeof MenuButton>, 'look' | 'label'> {
  ad: AdCard;
  onDeleted?(): void;
}

export function OwnerMenu({ ad, onDeleted, ...button }: Props) {
  const { format } = useWords();
  const [isSaleSheetOpen, setSaleSheetOpen] = useState(false);
  const { menu } = useOwnerActions(ad, { onDeleted, onMarkSold: () => setSaleSheetOpen(true) });
  return (
    <>
      <MenuButton {...button} title={format.title(ad)} items={menu} />
      {isSaleSheetOpen && <MarkSoldSheet ad={ad} onClose={() => setSaleSheetOpen(false)} />}
    </>
  );
}
