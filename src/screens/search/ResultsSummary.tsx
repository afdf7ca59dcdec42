import type { Search } from '@sikka/contract/filters';
import { StyleSheet } from 'react-native';
import { SaveAlertButton } from '../../components/saved/SaveAlertButton';
import { Column, Notice, Row, Text } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { space } from '../../theme';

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
        <SaveAlertButton search={search} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: space.sm } });
