import type { Search } from '@sikka/contract/filters';
import { StyleSheet } from 'react-native';
import { SaveAlertButton } from '../../components/saved/SaveAlertButton';
import { Column, IconButton, Notice, Row, Text } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { preferencesChanged } from '../../store/preferences';
import { space } from '../../theme';

function LayoutButton() {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const isList = useAppSelector(state => state.preferences.resultsLayout === 'list');
  const otherLayout = isList ? 'cards' : 'list';
  return (
    <IconButton
      icon={isList ? 'view-agenda-outline' : 'view-list-outline'}
      label={t(`search.layouts.${otherLayout}`)}
      onPress={() => dispatch(preferencesChanged({ resultsLayout: otherLayout }))}
    />
  );
}

interface Props {
  search: Search;
  title: string;
  /** The part of the typed phrase that gave no filter. */
  ignored: string;
}

/** Above the first result. */
export function ResultsSummary({ search, title, ignored }: Props) {
  const { t } = useWords();
  return (
    <Column gap="sm" style={styles.summary}>
      {!!ignored && <Notice tone="warning" text={t('search.ignored', { words: ignored })} />}
      <Row>
        <Column grow>
          <Text variant="heading" role="heading">
            {title}
          </Text>
        </Column>
        <LayoutButton />
        <SaveAlertButton search={search} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: space.sm } });
