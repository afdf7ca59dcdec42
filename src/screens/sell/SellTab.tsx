import { Header, Page, Screen } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { SellCard } from './SellCard';

export function SellTab() {
  const { t } = useWords();
  return (
    <Screen
      header={<Header back={false} title={t('common.tabs.sell')} subtitle={t('sell.intro')} />}
    >
      <Page>
        <SellCard kind="car" />
        <SellCard kind="plate" />
      </Page>
    </Screen>
  );
}
