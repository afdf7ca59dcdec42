import { limits } from '@sikka/contract/limits';
import { StyleSheet } from 'react-native';
import { Button, Column, Notice, Row, Text } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/store';
import { useDevice } from '../../../hooks/useServices';
import { useWords } from '../../../i18n/format';
import { problemText } from '../../../i18n/wording';
import { photosOf } from '../../../store/adEdit';
import { adEdits } from '../../../store/adEdits';
import { space } from '../../../theme';
import type { StepProps } from '../editor/step';
import { Question } from '../editor/StepPage';
import { FileRow } from './FileRow';
import { SourceTile } from './SourceTile';
import { useMediaPickers } from './useMediaPickers';

export function PhotosStep({ editKey: key, files, mediaProblem }: StepProps) {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const { SortableList } = useDevice();
  const { pendingKind, addPhotos, takePhoto, addVideo } = useMediaPickers(key);
  const photos = photosOf(files);
  const video = files.find(file => file.kind === 'video');
  const room = limits.photosPerAd - photos.length;
  const move = (from: number, to: number) => dispatch(adEdits.photoMoved({ key, from, to }));

  const header = (
    <Column gap="lg" style={styles.header}>
      <Question step="photos" />
      {!!mediaProblem && <Notice tone="danger" text={problemText(mediaProblem)} />}
      {room > 0 && (
        <Row gap="md" align="stretch">
          <SourceTile
            icon="image-multiple-outline"
            label={t('sell.choosePhotos')}
            onPress={() => addPhotos(room)}
          />
          <SourceTile icon="camera-outline" label={t('sell.takePhoto')} onPress={takePhoto} />
        </Row>
      )}
      <Row justify="space-between">
        <Text variant="label">
          {pendingKind === 'photo'
            ? t('sell.preparing')
            : t('sell.photoCount', { added: photos.length, limit: limits.photosPerAd })}
        </Text>
        {photos.length > 1 && (
          <Text variant="caption" color="muted">
            {t('sell.dragHint')}
          </Text>
        )}
      </Row>
    </Column>
  );

  const footer = (
    <Column gap="sm" style={styles.footer}>
      {video ? (
        <FileRow file={video} title={t('ad.video')} />
      ) : (
        <>
          <Button
            look="quiet"
            icon="video-plus-outline"
            label={t('sell.addVideo')}
            busy={pendingKind === 'video'}
            onPress={addVideo}
          />
          <Text variant="caption" color="muted" align="center">
            {t('sell.videoHint', { seconds: limits.videoSeconds })}
          </Text>
        </>
      )}
    </Column>
  );

  const movesFrom = (index: number) =>
    (
      [
        { icon: 'star-outline', label: t('sell.makeCover'), to: 0 },
        { icon: 'arrow-up', label: t('sell.moveUp'), to: index - 1 },
        { icon: 'arrow-down', label: t('sell.moveDown'), to: index + 1 },
      ] as const
    )
      .filter(({ to }) => to !== index && to in photos)
      .map(({ to, ...item }) => ({ ...item, onPress: () => move(index, to) }));

  return (
    <SortableList
      {...{ header, footer }}
      items={photos}
      keyOf={photo => photo.id}
      onMove={move}
      contentStyle={styles.list}
      renderRow={(photo, index, startDrag) => (
        <FileRow
          file={photo}
          title={index === 0 ? t('sell.cover') : t('sell.photoNumber', { position: index + 1 })}
          moves={movesFrom(index)}
          startDrag={photos.length > 1 ? startDrag : undefined}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.page, paddingBottom: space.xl },
  header: { paddingTop: space.xs, paddingBottom: space.sm },
  footer: { paddingTop: space.md },
});
