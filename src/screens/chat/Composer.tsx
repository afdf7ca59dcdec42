import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Footer, MenuButton, Row, Text } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { useWords } from '../../i18n/format';
import { useTheme } from '../../theme';
import { LocationPicker } from './LocationPicker';
import { MessageInput, SendButton } from './MessageInput';
import { useAttaching } from './useAttaching';

export function Composer({ conversationId }: { conversationId: string }) {
  const { t } = useWords();
  const { colors } = useTheme();
  const { outbox } = useServices();
  const { sources, preparing, compressedFraction } = useAttaching(conversationId);
  const [pinning, setPinning] = useState(false);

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
        <MessageInput conversationId={conversationId} />
        <SendButton conversationId={conversationId} />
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
