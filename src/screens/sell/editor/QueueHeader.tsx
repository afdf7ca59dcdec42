import { getSubtitleTrim } from '@sikka/contract/adTitle';
import { StyleSheet } from 'react-native';
import { Button, Column, Header, Segmented, Text } from '../../../components/ui';
import { dotted, leftToRight, useWords } from '../../../i18n/format';
import { space } from '../../../theme';
import type { DraftQueue } from './draftQueue';
import type { Editor } from './useEditor';

/** The editor's header for one of several drafts. It names the car, so the right photos are added. */
export function QueueHeader({ editor, queue }: { editor: Editor; queue: DraftQueue }) {
  const { t, format } = useWords();
  const { steps, step, stepProps, busy, goTo } = editor;
  const { ad } = stepProps;
  const stepNames = steps.map(({ name }) => name);
  const title = t('stock.queue.position', { position: queue.position, total: queue.total });

  return (
    <>
      <Header title={title}>
        <Button
          small
          look="tinted"
          label={t('stock.queue.skip')}
          disabled={busy}
          onPress={queue.onSkip}
        />
      </Header>
      <Column gap="md" style={styles.details}>
        {ad?.kind === 'car' && (
          <Column>
            <Text variant="strong" numberOfLines={1}>
              {dotted(format.title(ad), getSubtitleTrim(ad))}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={2}>
              {dotted(
                format.aed(ad.priceAed),
                format.label('color', ad.color),
                ad.vin && leftToRight(ad.vin),
              )}
            </Text>
          </Column>
        )}
        <Segmented
          label={title}
          options={stepNames}
          labelOf={name => t(`sell.steps.${name}`)}
          value={step.name}
          onChange={name => goTo(stepNames.indexOf(name))}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: space.page, paddingBottom: space.md },
});
