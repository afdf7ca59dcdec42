import type { PreviewRow, StockPreview } from '@sikka/contract/stock';
import { useState } from 'react';
import { Chip, Column, EmptyState, Notice, Strip } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { isAlreadySoldRow, isInvalidRow } from '../../services/stockImport';
import { RowList } from './RowList';
import type { ImportSelection } from './useImportSelection';

const FILTERS = ['all', 'issues', 'create', 'update', 'sold', 'unchanged'] as const;
type Filter = (typeof FILTERS)[number];

function matchesFilter(row: PreviewRow, filter: Filter) {
  if (filter === 'issues') return isInvalidRow(row) || row.warnings.length > 0;
  const isSold = row.statusAction === 'sold' || isAlreadySoldRow(row);
  return filter === 'all' || filter === (isSold ? 'sold' : row.action);
}

interface Props extends StockPreview {
  selection: ImportSelection;
}

/** The rows of a preview, with a chip for each kind of row that it has. */
export function FilteredRows({ rows, columns, selection }: Props) {
  const { t, format } = useWords();
  const [selectedFilter, setSelectedFilter] = useState<Filter>('all');
  const groups = FILTERS.map(filter => ({
    filter,
    rows: rows.filter(row => matchesFilter(row, filter)),
  })).filter(group => group.rows.length > 0);
  const activeGroup = groups.find(group => group.filter === selectedFilter) ?? groups[0];
  if (!activeGroup) {
    return <EmptyState icon="table-off" title={t('stock.noRows')} text={t('stock.noRowsHelp')} />;
  }

  const ignoredHeadings = columns
    .filter(column => !column.field && column.example)
    .map(column => column.heading)
    .join(t('stock.listSeparator'));

  const header = (
    <Column gap="md">
      <Strip>
        {groups.map(group => (
          <Chip
            key={group.filter}
            label={t(`stock.filters.${group.filter}`)}
            icon={group.filter === 'issues' ? 'alert-outline' : undefined}
            detail={format.number(group.rows.length)}
            selected={group === activeGroup}
            onPress={() => setSelectedFilter(group.filter)}
          />
        ))}
      </Strip>
      {!!ignoredHeadings && (
        <Notice tone="neutral" text={t('stock.ignoredColumns', { headings: ignoredHeadings })} />
      )}
    </Column>
  );
  return <RowList rows={activeGroup.rows} header={header} selection={selection} />;
}
