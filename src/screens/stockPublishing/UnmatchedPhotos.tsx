import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, CheckMark, Column, ListRow, Row, Text } from '../../components/ui';
import type { LocalFile } from '../../device/types';
import { useWords } from '../../i18n/format';
import { space, useIsNarrow } from '../../theme';
import { CarPicker } from './CarPicker';
import { PhotoThumbnail } from './PhotoThumbnail';
import { ReviewList } from './ReviewList';
import type { PhotoReview } from './usePhotoReview';

export function UnmatchedPhotos({ unmatchedFiles, assignFiles }: PhotoReview) {
  const { t } = useWords();
  const isNarrow = useIsNarrow();
  const [selectedFiles, setSelectedFiles] = useState<LocalFile[]>([]);
  const [isPickingCar, setIsPickingCar] = useState(false);
  const Toolbar = isNarrow ? Column : Row;

  function renderFile({ item: file }: { item: LocalFile }) {
    const isSelected = selectedFiles.includes(file);
    const otherFiles = selectedFiles.filter(other => other !== file);
    return (
      <Card flush>
        <ListRow
          role="checkbox"
          aria-checked={isSelected}
          leading={<PhotoThumbnail uri={file.uri} />}
          label={file.name}
          trailing={<CheckMark checked={isSelected} />}
          onPress={() => setSelectedFiles(isSelected ? otherFiles : [...otherFiles, file])}
        />
      </Card>
    );
  }

  return (
    <>
      <Toolbar gap="md" style={styles.toolbar}>
        <Column grow={!isNarrow}>
          <Text variant="caption" color="muted">
            {t('stockPhotos.unmatchedHelp')}
          </Text>
        </Column>
        <Button
          small
          look="tinted"
          label={t('stockPhotos.chooseCar')}
          disabled={selectedFiles.length === 0}
          onPress={() => setIsPickingCar(true)}
        />
      </Toolbar>
      <ReviewList data={unmatchedFiles} keyExtractor={file => file.uri} renderItem={renderFile} />
      {isPickingCar && (
        <CarPicker
          onPick={car => {
            assignFiles(selectedFiles, car);
            setSelectedFiles([]);
            setIsPickingCar(false);
          }}
          onClose={() => setIsPickingCar(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: space.page, paddingTop: space.md },
});
