import type { Evidence } from '@sikka/contract/moderation';
import { Image, StyleSheet } from 'react-native';
import { Column, Icon, Row, Text } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { radius, themedStyles } from '../../theme';

function Photo({ url, label }: { url: string | null; label: string }) {
  const { t } = useWords();
  return (
    <Column grow align="center" justify="center" style={useStyles().photo}>
      {url ? (
        <Image
          alt={label}
          source={{ uri: url }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <Icon name="image-off-outline" color="muted" />
          <Text variant="caption" color="muted">
            {t('moderation.evidence.photoDeleted')}
          </Text>
        </>
      )}
    </Column>
  );
}

/** Each photo of the flagged ad beside the earlier photo that it matches. */
export function PhotoComparison({ photos }: Required<Pick<Evidence, 'photos'>>) {
  const { t } = useWords();
  const ownLabel = t('moderation.evidence.thisAd');
  const earlierLabel = t('moderation.evidence.earlierPhoto');
  return (
    <Column gap="sm">
      <Row>
        {[ownLabel, earlierLabel].map(label => (
          <Column key={label} grow>
            <Text variant="caption" weight="semibold" color="muted">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
      {photos.map(({ url, earlierUrl }, index) => (
        <Row key={index}>
          <Photo url={url} label={ownLabel} />
          <Photo url={earlierUrl} label={earlierLabel} />
        </Row>
      ))}
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  photo: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radius.small,
    backgroundColor: colors.quiet,
  },
}));
