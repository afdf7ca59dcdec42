import type { AdCard } from '@sikka/contract/ads';
import { StyleSheet } from 'react-native';
import { AdPicture } from '../../components/ad/AdPicture';
import { needsStatusBadge, StatusBadge } from '../../components/ad/StatusBadge';
import type { GridColumn } from '../../components/compare/gridColumns';
import { rowsOf } from '../../components/compare/rows';
import { Badge } from '../../components/ui';
import { useAppSelector } from '../../hooks/store';
import { useOpenAd } from '../../hooks/useOpenAd';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { useComparedAdsQuery } from '../../store/api/compare';
import { space } from '../../theme';
import { Comparison } from './Comparison';
import { useAdRules, type KnownAd } from './useAdRules';

export function CompareAdsScreen() {
  const { t, format } = useWords();
  const stack = useStack();
  const openAd = useOpenAd();
  const rules = useAdRules();
  const saved = useAppSelector(state => state.compare.ads);
  const latest = useComparedAdsQuery(saved.map(ad => ad.id));

  const kind = saved[0]?.kind ?? 'car';
  /** Null once the ad has gone. */
  const current = (card: AdCard): KnownAd | null =>
    latest.data?.[card.id] === null ? null : (latest.data?.[card.id] ?? card);
  const ads = saved.map(current);

  function columnOf(card: AdCard): GridColumn {
    const ad = current(card);
    const head = { id: card.id, title: format.title(ad ?? card) };
    if (!ad)
      return {
        ...head,
        picture: <Badge tone="danger" label={t('compare.gone')} style={styles.status} />,
      };
    const onOpen = () => openAd(card);
    return {
      ...head,
      onOpen,
      action: { label: t('compare.viewAd'), onPress: onOpen },
      picture: (
        <AdPicture ad={ad} style={[StyleSheet.absoluteFill, ad.kind === 'plate' && styles.plate]}>
          {needsStatusBadge(ad) && (
            <StatusBadge ad={ad} style={ad.kind === 'car' && styles.status} />
          )}
        </AdPicture>
      ),
    };
  }

  function browse() {
    const behind = stack.getState().routes.at(-2)?.name;
    if (behind === 'Results' || behind === 'Favourites') stack.goBack();
    else stack.replace('Results', { search: { kind, filters: {} } });
  }

  return (
    <Comparison
      kind={kind}
      latest={latest}
      columns={saved.map(columnOf)}
      rows={rowsOf(ads, rules, ad => ad.status === 'active')}
      note={latest.isLoading ? t('common.loading') : kind === 'car' && t('compare.referenceNote')}
      onAdd={browse}
    />
  );
}

const styles = StyleSheet.create({
  status: { position: 'absolute', bottom: space.xs, start: space.xs },
  // Clear of the cross, which would hide its last digit.
  plate: { gap: 2, paddingTop: space.xl + space.xs },
});
