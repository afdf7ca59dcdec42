import { createContext, use, useCallback, useEffect, useRef, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ScrollView, type ViewProps } from 'react-native';
import { Column, Page, Text } from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import { space } from '../../../theme';
import type { FieldName } from '../adForm';
import type { StepName } from './step';

/** The first field that stopped the seller from going on. */
export const FaultContext = createContext<{ field?: FieldName } | undefined>(undefined);

const ScrollToContext = createContext((_view: View) => {});

interface Props {
  step: Exclude<StepName, 'preview'>;
}

export function Question({ step }: Props) {
  const { t } = useWords();
  return (
    <Column>
      <Text variant="display" role="heading">
        {t(`sell.questions.${step}`)}
      </Text>
      <Text variant="small" color="muted">
        {t(`sell.help.${step}`)}
      </Text>
    </Column>
  );
}

export function StepPage({ step, children }: PropsWithChildren<Props>) {
  const page = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrollTo = useCallback((view: View) => {
    if (!content.current) return;
    view.measureLayout(content.current, (_x, y) => page.current?.scrollTo({ y }));
  }, []);

  return (
    <Page ref={page}>
      <View ref={content} collapsable={false} style={styles.content}>
        <Question step={step} />
        <ScrollToContext value={scrollTo}>{children}</ScrollToContext>
      </View>
    </Page>
  );
}

/** Scrolls into view when its field is the one at fault. */
export function Anchor({ name, ...props }: ViewProps & { name: FieldName }) {
  const fault = use(FaultContext);
  const scrollTo = use(ScrollToContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if (fault?.field === name && view.current) scrollTo(view.current);
  }, [fault, name, scrollTo]);
  return <View ref={view} collapsable={false} {...props} />;
}

const styles = StyleSheet.create({ content: { gap: space.page } });
