import { limits } from '@sikka/contract/limits';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Footer, IconButton, Input, MenuButton, Row, Text } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { useWords } from '../../i18n/format';
import { typed } from '../../store/composer';
import { space, themedStyles, TOUCH_TARGET, useTheme } from '../../theme';
import { LocationPicker } from './LocationPicker';
import { useAttaching } from './useAttaching';

export function Composer({ conversationId }: { conversationId: string }) {
  const { t } = useWords();
  const { colors } = useTheme();
  const { outbox } = useServices();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => state.composer.drafts[conversationId] ?? '');
  const { sources, preparing, compressedFraction } = useAttaching(conversationId);
  const [pinning, setPinning] = useState(false);

  const setDraft = (text: string) => dispatch(typed({ conversationId, text }));
  const body = draft.trim();

  function send() {
    void outbox.add(conversationId, { kind: 'text', body });
    setDraft('');
  }

  return (
    <Footer>
      {preparing && (
        <Row role="status">
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text variant="caption" color="muted">
            {compressedFraction > 0
              ? t('common.compressing', { percent: Math.round(compressedFraction * 100) })
              : t('chat.preparing')}
          </Text>
        </Row>
      )}
      <Row align="flex-end">
        <MenuButton
          icon="plus"
          label={t('chat.attach')}
          title={t('chat.attach')}
          items={[
            ...sources,
            {
              icon: 'map-marker-outline',
              label: t('chat.kinds.location'),
              onPress: () => setPinning(true),
            },
          ]}
        />
        <Input
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          maxLength={limits.textLength}
          value={draft}
          onChangeText={setDraft}
          style={styles.input}
        />
        <IconButton
          look="filled"
          icon="send"
          label={t('chat.send')}
          disabled={!body}
          onPress={send}
        />
      </Row>
      {pinning && (
        <LocationPicker
          onPick={place => outbox.add(conversationId, { kind: 'location', ...place })}
          onClose={() => setPinning(false)}
        />
      )}
    </Footer>
  );
}

const useStyles = themedStyles(colors => ({
  input: {
    minHeight: TOUCH_TARGET,
    maxHeight: 140,
    paddingVertical: 9,
    paddingHorizontal: space.lg,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
}));
