import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../hooks/store';
import { dotted, useWords } from '../../i18n/format';
import { Button, Icon, Row, Text } from '../ui';
import { LanguageSheet } from './LanguageSheet';
import type { Translator } from './useTranslator';

/** Says that a machine wrote the text, or that it could not, and offers the other languages. */
export function TranslationNote({ translator }: { translator: Translator }) {
  const { t } = useWords();
  const online = useOnline();
  const [isPicking, setPicking] = useState(false);
  const { language, choices, translated, hasFailed } = translator;
  if (!translated && !hasFailed) return null;

  const color = hasFailed ? 'warning' : 'muted';
  return (
    <Row gap="md" justify="space-between">
      <Row gap="xs" role={hasFailed ? 'alert' : 'status'} style={styles.note}>
        <Icon name={hasFailed ? 'alert-outline' : 'information-outline'} size={16} color={color} />
        <Text variant="small" color={color}>
          {hasFailed
            ? dotted(t('translator.unavailable'), !online && t('common.offline'))
            : t('translator.machine')}
        </Text>
      </Row>
      {choices.some(choice => choice !== language) && (
        <Button
          small
          look="plain"
          label={t('translator.changeLanguage')}
          onPress={() => setPicking(true)}
        />
      )}
      {isPicking && <LanguageSheet translator={translator} onClose={() => setPicking(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ note: { flexShrink: 1 } });
