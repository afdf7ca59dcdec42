import { myAdSorts, type MyAdSort } from '@sikka/contract/myAds';
import { useState } from 'react';
import { Chip, MenuSheet, Row } from '../../components/ui';
import { useWords } from '../../i18n/format';

export function SortChip({ sort, onChange }: { sort: MyAdSort; onChange(sort: MyAdSort): void }) {
  const { t } = useWords();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Row>
      <Chip
        icon="sort"
        label={t(`myAds.sorts.${sort}`)}
        accessibilityHint={t('search.sortBy')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={t('search.sortBy')}
          onClose={() => setIsOpen(false)}
          items={myAdSorts.map(option => ({
            label: t(`myAds.sorts.${option}`),
            current: option === sort,
            onPress: () => onChange(option),
          }))}
        />
      )}
    </Row>
  );
}
