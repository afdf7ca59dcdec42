import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { useWords } from '../../i18n/format';
import { space } from '../../theme';
import { IconButton } from './Button';
import { Column, Row } from './layout';
import { Text } from './Text';

interface Props {
  title?: string;
  subtitle?: string;
  /** False on a tab, which has nothing behind it. A function replaces going back. */
  back?: false | (() => void);
}

/** The top of a screen. Its children are the buttons at the end. */
export function Header({ title, subtitle, back, children }: PropsWithChildren<Props>) {
  const { t } = useWords();
  const goBack = useGoBack();
  const maxLines = back === false ? 2 : 1;
  return (
    <Row gap="md" style={styles.header}>
      {back !== false && (
        <IconButton icon="arrow-left" label={t('common.back')} onPress={back ?? goBack} />
      )}
      <Column grow>
        {!!title && (
          <Text
            variant="title"
            role="heading"
            numberOfLines={subtitle ? maxLines : 2}
            maxFontSizeMultiplier={1.1}
          >
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text variant="small" color="muted" numberOfLines={maxLines} maxFontSizeMultiplier={1.2}>
            {subtitle}
          </Text>
        )}
      </Column>
      {!!children && <Row>{children}</Row>}
    </Row>
  );
}

/** A titled part of a page. `action` is usually a small plain button. */
export const Section = ({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: ReactNode }>) => (
  <Column gap="md">
    <Row justify="space-between">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {!!action && <Row style={styles.action}>{action}</Row>}
    </Row>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  header: { minHeight: 72, paddingHorizontal: space.page, paddingVertical: space.sm },
  // A button is taller than the title, and must not push it away from its content.
  action: { marginVertical: -space.md },
});
