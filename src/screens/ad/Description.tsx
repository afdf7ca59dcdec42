import type { Ad } from '@sikka/contract/ads';
import { Section, Text } from '../../components/ui';
import { useWords } from '../../i18n/format';

export function Description({ ad }: { ad: Ad }) {
  const { t } = useWords();
  if (!ad.description) return null;
  return (
    <Section title={t('specs.description')}>
      <Text written selectable>
        {ad.description}
      </Text>
    </Section>
  );
}
