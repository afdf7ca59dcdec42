import { limits } from '@sikka/contract/limits';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../i18n/format';
import { space, useIsNarrow } from '../../theme';
import { IconButton, TextField } from '../ui';

interface Props {
  /** Defaults to the catalogue's label. */
  label?: string;
  text: string;
  onChange(text: string): void;
}

export function NameSearchField({ label, text, onChange }: Props) {
  const { t } = useWords();
  const isNarrow = useIsNarrow();
  const fieldLabel = label ?? t('catalogue.search');
  return (
    <View style={styles.place}>
      <TextField
        hideLabel
        icon="magnify"
        label={fieldLabel}
        placeholder={isNarrow ? t('common.search') : fieldLabel}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={limits.nameLength}
        value={text}
        onChangeText={onChange}
        suffix={
          text ? (
            <IconButton
              look="plain"
              icon="close"
              color="muted"
              label={t('common.clear')}
              onPress={() => onChange('')}
              style={styles.clear}
            />
          ) : null
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  place: { paddingHorizontal: space.page, paddingTop: space.xs, paddingBottom: space.md },
  clear: { marginEnd: -space.md },
});
