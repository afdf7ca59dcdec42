import { View } from 'react-native';
import { Card, Row, Text } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { space, themedStyles } from '../../theme';

const EXAMPLE_ROWS = ['headings', 'firstRow', 'secondRow'] as const;

/** An illustration of a minimal stock sheet. */
export function ExampleSheet() {
  const { t } = useWords();
  const styles = useStyles();
  return (
    <Card flush aria-hidden>
      {EXAMPLE_ROWS.map(row => (
        <Row key={row} gap="none" style={row === 'headings' ? styles.headings : styles.row}>
          {t(`stock.example.${row}`)
            .split('|')
            .map(text => (
              <View key={text} style={styles.cell}>
                <Text
                  variant="caption"
                  weight={row === 'headings' ? 'semibold' : 'regular'}
                  color={row === 'headings' ? 'accent' : 'text'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.1}
                >
                  {text}
                </Text>
              </View>
            ))}
        </Row>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  headings: { backgroundColor: colors.accentTint },
  row: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flex: 1, paddingStart: space.md, paddingVertical: space.sm },
}));
