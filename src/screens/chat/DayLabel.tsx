import { StyleSheet } from 'react-native';
import { Text } from '../../components/ui';
import { space } from '../../theme';
import { timeOf, type Entry } from './entries';
import { useChatWords } from './useChatWords';

interface Props {
  entry: Entry;
  previousEntry?: Entry;
}

const getLocalDate = (entry: Entry) => new Date(timeOf(entry)).toDateString();

/** The date above the first message of a day. */
export function DayLabel({ entry, previousEntry }: Props) {
  const { day } = useChatWords();
  if (previousEntry && getLocalDate(previousEntry) === getLocalDate(entry)) return null;
  return (
    <Text variant="caption" color="muted" align="center" style={styles.label}>
      {day(timeOf(entry))}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { paddingTop: space.md, paddingBottom: space.xs } });
