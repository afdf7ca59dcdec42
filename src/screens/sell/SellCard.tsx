import type { AdKind } from '@sikka/contract/adFields';
import { View } from 'react-native';
import { Plate } from '../../components/ad/Plate';
import { Card, Column, IconDisc, Row, Tap, Text } from '../../components/ui';
import { useStartSelling } from '../../hooks/useStartSelling';
import { useWords } from '../../i18n/format';
import { space, themedStyles } from '../../theme';
import { CarDrawing } from './CarDrawing';

/** The way into a new ad. A guest signs in, and then goes on. */
export function SellCard({ kind }: { kind: AdKind }) {
  const { t } = useWords();
  const styles = useStyles();
  const startSelling = useStartSelling(kind);
  const title = t(`sell.start.${kind}`);
  const pitch = t(`sell.pitch.${kind}`);

  return (
    <Tap wide label={title} accessibilityHint={pitch} onPress={startSelling}>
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
              {pitch}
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
