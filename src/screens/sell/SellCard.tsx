import type { AdKind } from '@sikka/contract/adFields';
import { View } from 'react-native';
import { Plate } from '../../components/ad/Plate';
import { Card, Column, IconDisc, Row, Tap, Text } from '../../components/ui';
import { useWithAccount } from '../../hooks/useWithAccount';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { space, themedStyles } from '../../theme';
import { CarDrawing } from './CarDrawing';

/** The way into a new ad. A guest signs in, and then goes on. */
export function SellCard({ kind }: { kind: AdKind }) {
  const { t } = useWords();
  const styles = useStyles();
  const stack = useStack();
  const withAccount = useWithAccount();
  const title = t(`sell.start.${kind}`);
  const start = () => stack.navigate(kind === 'car' ? 'SellCar' : 'SellPlate');

  return (
    <Tap wide label={title} onPress={() => withAccount(start)}>
      <Card flush>
        <View aria-hidden style={[styles.stage, styles[kind]]}>
          <View style={styles.subject}>
            {kind === 'car' ? (
              <CarDrawing />
            ) : (
              <Plate plate={{ emirate: 'dubai', code: 'S', number: '1971' }} />
            )}
          </View>
        </View>
        <Row gap="md" style={styles.words}>
          <Column grow>
            <Text variant="heading">{title}</Text>
            <Text variant="small" color="muted">
              {t(`sell.pitch.${kind}`)}
            </Text>
          </Column>
          <IconDisc name="arrow-right" size={40} />
        </Row>
      </Card>
    </Tap>
  );
}

const useStyles = themedStyles(colors => ({
  stage: { alignItems: 'center', justifyContent: 'center' },
  car: { height: 128, backgroundColor: colors.fill },
  plate: { height: 96, backgroundColor: colors.accentTint },
  subject: { width: 240 },
  words: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
