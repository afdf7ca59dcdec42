import { StyleSheet } from 'react-native';
import { AdFacts, CarDetails } from '../../components/ad/AdFacts';
import { AdGallery } from '../../components/ad/AdGallery';
import { AdHeading } from '../../components/ad/AdHeading';
import { Column, EmptyState, Page, Section, Text } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { space } from '../../theme';
import { OwnerNotices } from '../ad/OwnerNotices';
import type { StepProps } from './editor/step';

export function PreviewStep({ ad }: StepProps) {
  const { t, format } = useWords();
  if (ad?.kind !== 'car') {
    return <EmptyState icon="cloud-off-outline" title={t('sell.previewUnsaved')} />;
  }
  return (
    <Page>
      <Column style={styles.edgeToEdge}>
        <AdGallery ad={{ ...ad, cover: null }} media={ad.media} />
      </Column>
      <Column gap="sm">
        <AdHeading ad={{ ...ad, status: 'active' }} />
        <Text variant="title" color="accent">
          {format.aed(ad.priceAed)}
        </Text>
      </Column>
      <OwnerNotices ad={ad} />
      <AdFacts ad={ad} />
      {!!ad.description && (
        <Section title={t('specs.description')}>
          <Text written>{ad.description}</Text>
        </Section>
      )}
      <CarDetails ad={ad} />
    </Page>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -space.page } });
