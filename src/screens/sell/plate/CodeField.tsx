import { cleanPlateText, listKnownCodes, NO_CODE } from '@sikka/contract/plates';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Chip,
  Directed,
  IconButton,
  Row,
  SelectField,
  Sheet,
  TextField,
  useFormField,
} from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import { space } from '../../../theme';
import { useAdForm } from '../adForm';

/** One of the emirate's known codes, none, or a newer one that the seller types. */
export function CodeField() {
  const { t, format } = useWords();
  const { control, watch, trigger } = useAdForm();
  const { error, onChange } = useFormField({ control, name: 'code' });
  const { emirate, plateType, code } = watch();
  const [choosing, setChoosing] = useState(false);
  const [typing, setTyping] = useState(false);
  const label = t('specs.code');
  const nameOf = (value?: string | null) => (value === NO_CODE ? t('specs.noCode') : (value ?? ''));

  // A code that suited one emirate may not suit the next.
  useEffect(() => {
    if (emirate && code) void trigger('code');
  }, [trigger, emirate, plateType, code]);

  const choose = () => (emirate ? setChoosing(true) : trigger('emirate'));

  /** Null is "Other". */
  function pick(picked: string | null) {
    setChoosing(false);
    setTyping(picked === null);
    onChange(picked);
  }

  return (
    <>
      {typing ? (
        <TextField
          {...{ label, error }}
          latin
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          value={code ?? ''}
          onChangeText={typed => onChange(cleanPlateText(typed) || null)}
          suffix={
            <IconButton
              look="plain"
              color="muted"
              icon="chevron-down"
              label={t('common.choose')}
              onPress={choose}
              style={styles.reopen}
            />
          }
        />
      ) : (
        <SelectField {...{ label, error }} text={nameOf(code)} onPress={choose} />
      )}
      {choosing && emirate && (
        <Sheet
          title={t('sell.codesOf', { emirate: format.label('emirate', emirate) })}
          onClose={() => setChoosing(false)}
        >
          {/* Latin codes run from the left in Arabic too. */}
          <Directed>
            <Row wrap role="radiogroup" aria-label={label}>
              {[...listKnownCodes(emirate, plateType), NO_CODE, null].map(option => (
                <Chip
                  key={option}
                  role="radio"
                  label={option === null ? t('sell.otherCode') : nameOf(option)}
                  selected={option === null ? typing : !typing && option === code}
                  onPress={() => pick(option)}
                  style={styles.code}
                />
              ))}
            </Row>
          </Directed>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reopen: { marginEnd: -space.md },
  code: { minWidth: 49 },
});
