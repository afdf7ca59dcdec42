import { adKinds } from '@sikka/contract/adKinds';
import { SEARCH_TEXT_LENGTH } from '@sikka/contract/filters';
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, type TextInput } from 'react-native';
import { KindSwitch } from '../../components/search/KindSwitch';
import { Column, IconButton, Page, Row, Screen, TextField } from '../../components/ui';
import { useDebounced } from '../../hooks/useDebounced';
import { useGoBack } from '../../hooks/useGoBack';
import { useWords } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { space, useTheme, useIsNarrow } from '../../theme';
import { readTextParam } from './readTextParam';
import { Starters } from './Starters';
import { Suggestions } from './Suggestions';
import { useTypedSearch } from './useTypedSearch';

const TYPING_PAUSE_MS = 150;

export function SearchScreen({ route, navigation }: ScreenProps<'Search'>) {
  const { t } = useWords();
  const { colors } = useTheme();
  const goBack = useGoBack();
  const isNarrow = useIsNarrow();
  const kind = adKinds.find(known => known === route.params?.kind) ?? 'car';
  const field = useRef<TextInput>(null);
  const [text, setText] = useState(readTextParam(route.params?.phrase));
  const sought = useDebounced(text.trim(), text ? TYPING_PAUSE_MS : 0);
  const { submit, busy } = useTypedSearch(kind);
  const prompt = t(route.params?.sellerId ? 'shop.searchStock' : `search.prompt.${kind}`);

  const clear = !!text && (
    <IconButton
      look="plain"
      icon="close-circle"
      color="muted"
      label={t('common.clear')}
      style={styles.clear}
      onPress={() => {
        setText('');
        field.current?.focus();
      }}
    />
  );

  const header = (
    <Column gap="md" style={styles.header}>
      <Row gap="md">
        <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} />
        <Column grow>
          <TextField
            ref={field}
            hideLabel
            label={t('common.search')}
            placeholder={isNarrow ? t('common.search') : prompt}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            maxLength={SEARCH_TEXT_LENGTH}
            value={text}
            onChangeText={setText}
            onSubmitEditing={() => submit(text)}
            suffix={
              busy ? (
                <ActivityIndicator
                  accessibilityLabel={t('search.searching')}
                  color={colors.accent}
                />
              ) : (
                clear
              )
            }
          />
        </Column>
      </Row>
      <KindSwitch value={kind} onChange={next => navigation.setParams({ kind: next })} />
    </Column>
  );

  return (
    <Screen header={header}>
      <Page>{sought ? <Suggestions kind={kind} text={sought} /> : <Starters kind={kind} />}</Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.page, paddingVertical: 10 },
  clear: { marginEnd: -space.md },
});
