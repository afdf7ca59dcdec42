import type { PreviewRow, StockPreview } from '@sikka/contract/stock';
import { useState } from 'react';
import { Chip, Column, EmptyState, Notice, Strip } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { RowList } from './RowList';

const FILTERS = ['all', 'issues', 'create', 'update', 'unchanged'] as const;
type Filter = (typeof FILTERS)[number];

function matchesFilter(row: PreviewRow, filter: Filter) {
  if (filter === 'issues') return row.errors.length + row.warnings.length > 0;
  return filter === 'all' || row.action === filter;
}

/** The rows of a preview, with a chip for each kind of row that it has. */
export function FilteredRows({ rows, columns, tabName }: StockPreview) {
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
  const notes = [
    tabName && t('stock.tabNote', { name: tabName }),
    ignoredHeadings && t('stock.ignoredColumns', { headings: ignoredHeadings }),
  ].filter(Boolean);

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
      {notes.length > 0 && <Notice tone="neutral" text={notes.join('\n')} />}
    </Column>
  );
  return <RowList rows={activeGroup.rows} header={header} />;
}
