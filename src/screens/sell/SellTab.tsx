import { Header, ListRow, Page, RowGroup, Screen } from '../../components/ui';
import { useUser } from '../../hooks/store';
import { useStockActions } from '../../hooks/useStockActions';
import { useWords } from '../../i18n/format';
import { MyAdsRow } from '../myAds/MyAdsRow';
import { UnfinishedDrafts } from '../myAds/UnfinishedDrafts';
import { ValuationRow } from '../valuation/ValuationRow';
import { SellCard } from './SellCard';

export function SellTab() {
  const { t } = useWords();
  const user = useUser();
  const { importStock } = useStockActions();
  return (
    <Screen
      header={<Header back={false} title={t('common.tabs.sell')} subtitle={t('sell.intro')} />}
    >
      <Page>
        {user && <UnfinishedDrafts />}
        <SellCard kind="car" />
        <SellCard kind="plate" />
        <RowGroup>
          <ValuationRow kind="car" />
          {user && <MyAdsRow />}
          <ListRow {...importStock} />
        </RowGroup>
      </Page>
    </Screen>
  );
}
