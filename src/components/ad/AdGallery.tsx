import type { AdCard } from '@sikka/contract/ads';
import type { Media } from '@sikka/contract/media';
import { useRef, useState } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../i18n/format';
import { space } from '../../theme';
import { PhotoViewer, VideoViewer } from '../MediaViewer';
import { Badge, Button, Directed, Tap } from '../ui';
import { AdPicture } from './AdPicture';

function PhotoPager({ photos }: { photos: Media[] }) {
  const { t } = useWords();
  const [width, onLayout] = useWidth();
  const [shown, setShown] = useState(0);
  const [enlarged, setEnlarged] = useState<number>();
  const pager = useRef<ScrollView>(null);

  function closeViewer(index: number) {
    pager.current?.scrollTo({ x: index * width, animated: false });
    setShown(index);
    setEnlarged(undefined);
  }

  return (
    <>
      {/* Left to right in Arabic too: each platform reports a mirrored scroll offset differently. */}
      <Directed onLayout={onLayout} style={StyleSheet.absoluteFill}>
        <ScrollView
          ref={pager}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          // Above 16 ms, Android drops throttled events, including the final offset.
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            setShown(Math.round(nativeEvent.contentOffset.x / (width || 1)))
          }
        >
          {photos.map(({ mediaKey, url }, index) => (
            <Tap
              wide
              key={mediaKey}
              label={t('ad.photoOf', { position: index + 1, total: photos.length })}
              onPress={() => setEnlarged(index)}
              style={[styles.photo, { width }]}
            >
              {Math.abs(index - shown) <= 1 && (
                <Image source={{ uri: url }} style={StyleSheet.absoluteFill} />
              )}
            </Tap>
          ))}
        </ScrollView>
      </Directed>
      <Badge tone="onPhoto" label={`${shown + 1}/${photos.length}`} style={styles.counter} />
      {enlarged !== undefined && (
        <PhotoViewer uris={photos.map(photo => photo.url)} first={enlarged} onClose={closeViewer} />
      )}
    </>
  );
}

function PlayButton({ video }: { video: Media }) {
  const { t } = useWords();
  const [playing, setPlaying] = useState(false);
  return (
    <>
      <Button
        small
        look="onPhoto"
        icon="play"
        label={t('ad.playVideo')}
        onPress={() => setPlaying(true)}
        style={styles.play}
      />
      {playing && <VideoViewer uri={video.url} onClose={() => setPlaying(false)} />}
    </>
  );
}

/** The top of an ad. The card's picture shows at once, and the photos load over it. */
export function AdGallery({ ad, media = [] }: { ad: AdCard; media?: Media[] }) {
  const photos = media.filter(file => file.kind === 'photo');
  const video = media.find(file => file.kind === 'video');
  return (
    <AdPicture ad={ad} style={ad.kind === 'car' ? styles.photo : styles.plate}>
      {photos.length > 0 && <PhotoPager photos={photos} />}
      {video && <PlayButton video={video} />}
    </AdPicture>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3 },
  plate: { paddingTop: 80, paddingBottom: 48 },
  counter: { position: 'absolute', bottom: space.md, end: space.lg },
  play: { position: 'absolute', bottom: space.md, start: space.lg },
});
