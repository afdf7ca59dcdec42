import type { Translation } from '@sikka/contract/translation';
import { useWords } from '../../i18n/format';
import { radius, space, themedStyles } from '../../theme';
import { Column, Text } from '../ui';

interface Props extends Translation {
  variant?: 'body' | 'small';
}

/** A user's text or its translation, with each clause that was left as written set apart. */
export function TranslatedText({ text, parts, variant }: Props) {
  const { t } = useWords();
  const styles = useStyles();
  const renderText = (content: string) => (
    <Text variant={variant} written selectable>
      {content}
    </Text>
  );
  if (!parts) return renderText(text);

  return (
    <Column gap="xs">
      {parts.map((part, index) => (
        <Column key={index} style={!part.isTranslated && styles.untranslated}>
          {!part.isTranslated && (
            <Text variant="caption" color="warning">
              {t('translator.notTranslated')}
            </Text>
          )}
          {renderText(part.text.trim())}
        </Column>
      ))}
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  untranslated: {
    backgroundColor: colors.warningTint,
    borderRadius: radius.small,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
}));
