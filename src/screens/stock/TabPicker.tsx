import type { StockPreview } from '@sikka/contract/stock';
import { useState } from 'react';
import { Icon, ListRow, MenuSheet, RowGroup } from '../../components/ui';
import { useWords } from '../../i18n/format';

interface Props extends Pick<StockPreview, 'tabName' | 'tabNames'> {
  disabled: boolean;
  onSelect(tabName: string): void;
}

/** Names the workbook's tab that was read, and offers the others. */
export function TabPicker({ tabName, tabNames, disabled, onSelect }: Props) {
  const { t } = useWords();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (tabNames.length < 2) return null;

  return (
    <>
      <RowGroup>
        <ListRow
          label={t('stock.tab', { name: tabName })}
          leading={<Icon name="tab" color="muted" />}
          trailing={<Icon name="chevron-down" color="muted" />}
          disabled={disabled}
          onPress={() => setIsMenuOpen(true)}
        />
      </RowGroup>
      {isMenuOpen && (
        <MenuSheet
          title={t('stock.chooseTab')}
          onClose={() => setIsMenuOpen(false)}
          items={tabNames.map(name => ({
            label: name,
            current: name === tabName,
            onPress: () => name !== tabName && onSelect(name),
          }))}
        />
      )}
    </>
  );
}
