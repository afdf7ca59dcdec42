import { choicesOf } from '@sikka/contract/vocabulary';
import { View } from 'react-native';
import { Field, Icon, Row, Tap, Text, useFormField } from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import { radius, space, themedStyles } from '../../../theme';
import { swatches } from '../../../theme/swatches';
import { useAdForm } from '../adForm';
import { Anchor } from '../editor/StepPage';

export function ColorField() {
  const { t, format } = useWords();
  const styles = useStyles();
  const { value, error, onChange } = useFormField({ control: useAdForm().control, name: 'color' });

  return (
    <Anchor name="color">
      <Field label={t('specs.color')} error={error}>
        <Row wrap gap="none" align="flex-start" role="radiogroup" aria-label={t('specs.color')}>
          {choicesOf('color').map(color => {
            const chosen = color === value;
            const label = format.label('color', color);
            return (
              <Tap
                key={color}
                role="radio"
                label={label}
                aria-checked={chosen}
                onPress={() => onChange(color)}
                style={styles.choice}
              >
                <View style={[styles.ring, chosen && styles.chosen]}>
                  <View
                    style={[
                      styles.swatch,
                      color !== 'other' && { backgroundColor: swatches[color] },
                    ]}
                  >
                    {color === 'other' && <Icon name="palette-outline" color="muted" />}
                  </View>
                </View>
                <Text
                  variant="caption"
                  align="center"
                  color={chosen ? 'accent' : 'muted'}
                  weight={chosen ? 'bold' : 'regular'}
                >
                  {label}
                </Text>
              </Tap>
            );
          })}
        </Row>
      </Field>
    </Anchor>
  );
}

const useStyles = themedStyles(colors => ({
  choice: { width: '20%', alignItems: 'center', paddingVertical: space.xs },
  ring: { padding: 3, borderWidth: 2, borderColor: colors.page, borderRadius: radius.full },
  chosen: { borderColor: colors.accent },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.full,
  },
}));
