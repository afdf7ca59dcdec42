import { sum } from 'd3-array';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Footer, Header, Screen, Segmented } from '../../components/ui';
import { useAppDispatch } from '../../hooks/store';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import type { PickedPhoto } from '../../services/matchStockPhotos';
import { queueStockPhotos } from '../../store/stockPhotoActions';
import { space } from '../../theme';
import { MatchedCars } from './MatchedCars';
import { UnmatchedPhotos } from './UnmatchedPhotos';
import { usePhotoReview } from './usePhotoReview';

const tabs = ['matched', 'unmatched'] as const;

export function ReviewPhotosStep({ pickedPhotos }: { pickedPhotos: PickedPhoto[] }) {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const stack = useStack();
  const toast = useToast();
  const review = usePhotoReview(pickedPhotos);
  const [tab, setTab] = useState<(typeof tabs)[number]>('matched');
  const [stage, setStage] = useState<'reviewing' | 'queueing' | 'queued'>('reviewing');
  const includedGroups = review.carGroups.filter(group => group.isIncluded);
  const uploadCount = sum(includedGroups, group => group.files.length);
  const unmatchedCount = review.unmatchedFiles.length;
  const tabDetails = {
    matched: t('stockPhotos.carCount', { count: review.carGroups.length }),
    unmatched: t('stockPhotos.photoCount', { count: unmatchedCount }),
  };

  useLeaveGuard(stage !== 'queued');
  useEffect(() => {
    if (stage === 'queued') stack.popTo('PublishStock');
  }, [stack, stage]);

  async function queuePhotos() {
    setStage('queueing');
    for (const { car, files } of includedGroups) {
      await dispatch(queueStockPhotos(car.id, files)).catch(() => toast.show(t('sell.pickFailed')));
    }
    setStage('queued');
  }

  const header = (
    <Header
      title={t('stockPhotos.reviewTitle')}
      subtitle={t('stockPhotos.photoCount', { count: pickedPhotos.length })}
    />
  );
  const footer = (
    <Footer>
      <Button
        icon="cloud-upload-outline"
        label={t('stockPhotos.upload', { count: uploadCount })}
        disabled={uploadCount === 0}
        busy={stage !== 'reviewing'}
        onPress={queuePhotos}
      />
    </Footer>
  );

  return (
    <Screen header={header} footer={footer}>
      {unmatchedCount > 0 && (
        <View style={styles.tabs}>
          <Segmented<typeof tab>
            label={t('stockPhotos.reviewTitle')}
            options={tabs}
            labelOf={option => t(`stockPhotos.tabs.${option}`)}
            getDetail={option => tabDetails[option]}
            value={tab}
            onChange={setTab}
          />
        </View>
      )}
      {tab === 'unmatched' && unmatchedCount > 0 ? (
        <UnmatchedPhotos {...review} />
      ) : (
        <MatchedCars {...review} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: space.page } });
