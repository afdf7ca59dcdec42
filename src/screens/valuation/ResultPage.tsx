import type { AdValues } from '@sikka/contract/adValues';
import type { PriceSubject, ValuationReport } from '@sikka/contract/prices';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AdShelf } from '../../components/ad/AdTile';
import { Button, Column, Footer, Loaded, Page, Section, Skeleton, Text } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useValuationQuery } from '../../store/api/prices';
import { useStartDraft } from './useStartDraft';

const MAX_SIMILAR_AD_COUNT = 10;

interface Props {
  subject: PriceSubject;
  /** What "Sell it" puts in the draft. */
  draftValues: AdValues;
  /** Shown even while the valuation is not available. */
  header?: ReactNode;
  children(report: ValuationReport): ReactNode;
}

export function ResultPage({ subject, draftValues, header, children }: Props) {
  const { t } = useWords();
  const query = useValuationQuery({ subject });
  const startDraft = useStartDraft(subject.kind, draftValues);
  // The previous report stays while a changed answer is valued, so the page does not jump.
  const isStale = !query.currentData && query.isFetching;

  return (
    <>
      <Page>
        {header}
        <Loaded
          query={isStale ? { ...query, currentData: query.data } : query}
          skeleton={<Skeleton heights={[168, 72, 220]} />}
        >
          {report => (
            <Column gap="page" aria-busy={isStale} style={isStale && styles.stale}>
              {children(report)}
              {report.comparables.length > 0 && (
                <Section title={t(`ad.similar.${subject.kind}`)}>
                  <AdShelf ads={report.comparables.slice(0, MAX_SIMILAR_AD_COUNT)} />
                  <Text variant="caption" color="muted">
                    {t(`price.${subject.kind}Method`)}
                  </Text>
                </Section>
              )}
            </Column>
          )}
        </Loaded>
      </Page>
      <Footer>
        <Button label={t('valuation.sell')} onPress={startDraft} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ stale: { opacity: 0.6 } });
