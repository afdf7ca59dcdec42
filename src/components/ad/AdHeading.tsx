import type { AdCard } from '@sikka/contract/ads';
import { getSubtitleTrim } from '@sikka/contract/adTitle';
import { dotted, useWords } from '../../i18n/format';
import { Column, Row, Text } from '../ui';
import { PatternTags } from './PatternTags';
import { needsStatusBadge, StatusBadge } from './StatusBadge';

export function AdHeading({ ad }: { ad: AdCard }) {
  const { format } = useWords();
  const age = format.ago(ad.publishedAt);
  return (
    <Column gap="xs">
      <Text variant="display" role="heading">
        {format.title(ad)}
      </Text>
      <Row wrap>
        {needsStatusBadge(ad) && <StatusBadge ad={ad} />}
        {ad.kind === 'plate' && <PatternTags number={ad.number} />}
        <Text variant="small" color="muted">
          {ad.kind === 'car'
            ? dotted(getSubtitleTrim(ad), format.label('city', ad.city), age)
            : dotted(age)}
        </Text>
      </Row>
    </Column>
  );
}
