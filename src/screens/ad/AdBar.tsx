import type { AdCard } from '@sikka/contract/ads';
import { useWindowDimensions } from 'react-native';
import { Button, Column, Footer, Row, Text } from '../../components/ui';
import { useIsMine } from '../../hooks/store';
import { useOwnerActions } from '../../hooks/useOwnerActions';
import { useWords } from '../../i18n/format';
import { ChatButton } from '../chat/ChatButton';
import { CompareButton } from './CompareButton';

function EditButton({ ad }: { ad: AdCard }) {
  const { t } = useWords();
  return (
    <Button icon="pencil-outline" label={t('common.edit')} onPress={useOwnerActions(ad).edit} />
  );
}

/** The price and the main action, always in reach. */
export function AdBar({ ad }: { ad: AdCard }) {
  const { format } = useWords();
  const mine = useIsMine(ad.sellerId);
  const narrow = useWindowDimensions().width < 360;
  return (
    <Footer>
      <Row>
        <Column grow>
          <Text variant={narrow ? 'strong' : 'title'} numberOfLines={1} adjustsFontSizeToFit>
            {format.aed(ad.priceAed)}
          </Text>
        </Column>
        <CompareButton ad={ad} />
        {mine ? <EditButton ad={ad} /> : <ChatButton ad={ad} />}
      </Row>
    </Footer>
  );
}
