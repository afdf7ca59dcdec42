import type { AdCard } from '@sikka/contract/ads';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Heart } from '../saved/Heart';
import { Badge, Card, Column, Row } from '../ui';
import { AdPicture } from './AdPicture';
import { CardLink } from './CardLink';
import { needsStatusBadge, StatusBadge } from './StatusBadge';

interface Props {
  ad: AdCard;
  pictureRatio: number;
  pictureNote?: string;
  /** For a picture that the heart would cover too much of. */
  heartBelow?: boolean;
  bottomControls?: ReactNode;
}

/** What every ad's card has. Its controls lie over the link, since one control cannot hold another. */
export function CardFrame({
  ad,
  pictureRatio,
  pictureNote,
  heartBelow,
  bottomControls,
  children,
}: PropsWithChildren<Props>) {
  return (
    <Card flush style={styles.fill}>
      <CardLink ad={ad} style={styles.fill}>
        <AdPicture ad={ad} style={{ aspectRatio: pictureRatio }}>
          {needsStatusBadge(ad) && <StatusBadge ad={ad} style={styles.status} />}
          {!!pictureNote && <Badge tone="onPhoto" label={pictureNote} style={styles.note} />}
        </AdPicture>
        <Column style={styles.body}>{children}</Column>
      </CardLink>
      {!heartBelow && <Heart small look="onPhoto" ad={ad} style={styles.top} />}
      <Row gap="none" style={styles.bottom}>
        {bottomControls}
        {heartBelow && <Heart ad={ad} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  body: { flexGrow: 1, padding: space.md },
  status: { position: 'absolute', top: space.sm, start: space.sm },
  note: { position: 'absolute', bottom: space.sm, end: space.sm },
  top: { position: 'absolute', top: space.xs, end: space.xs },
  bottom: { position: 'absolute', bottom: 0, end: space.xs },
});
