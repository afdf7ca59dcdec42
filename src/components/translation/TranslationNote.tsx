import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../hooks/store';
import { dotted, useWords } from '../../i18n/format';
import { TOUCH_TARGET } from '../../theme';
import { Icon, Row, Tap, Text } from '../ui';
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
        <Text variant="caption" color={color}>
          {hasFailed
            ? dotted(t('translator.unavailable'), !online && t('common.offline'))
            : t('translator.machine')}
        </Text>
      </Row>
      {language && choices.some(choice => choice !== language) && (
        <Tap
          label={dotted(t(`translator.languages.${language}`), t('translator.changeLanguage'))}
          onPress={() => setPicking(true)}
          style={styles.language}
        >
          <Text variant="label" color="accent">
            {t(`translator.languages.${language}`)}
          </Text>
          <Icon name="chevron-down" size={18} color="accent" />
        </Tap>
      )}
      {isPicking && <LanguageSheet translator={translator} onClose={() => setPicking(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { flexShrink: 1 },
  language: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET },
});
