import {
  BufferTarget,
  Conversion,
  FilePathSource,
  Input,
  Logging,
  LogLevel,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';
import { Refusal } from '../core/errors';
import type { Prepared } from './mediaRow';
import { queueBufferedJob } from './queues';

// Over half an hour at 30 frames a second with sound. Each packet costs memory, however small.
const MAX_PACKET_COUNT = 150_000;

// Mediabunny would print its findings about each damaged upload outside the JSON log.
Logging.level = LogLevel.Silent;

async function checkPacketCount(input: Input) {
  let packetCount = 0;
  for (const track of await input.getTracks()) {
    packetCount += (await track.computePacketStats(MAX_PACKET_COUNT + 1)).packetCount;
    if (packetCount > MAX_PACKET_COUNT) {
      const message = `The video has over ${MAX_PACKET_COUNT} video and audio packets.`;
      throw new Refusal(400, 'videoTooLong', message);
    }
  }
}

async function repackage(input: Input, maxSeconds: number): Promise<Prepared> {
  const picture = await input.getPrimaryVideoTrack();
  if (!picture) throw new Refusal(415, 'unreadableMedia', 'The video has no picture.');
  const durationS = await input.computeDuration();
  // Rounded, because a camera that stops at the limit runs a few frames past it.
  if (Math.round(durationS) > maxSeconds) {
    throw new Refusal(400, 'videoTooLong', `The video is longer than ${maxSeconds} seconds.`);
  }
  await checkPacketCount(input);

  const isWebm = (await input.getFormat()) === WEBM;
  const format = isWebm ? new WebMOutputFormat() : new Mp4OutputFormat({ fastStart: 'in-memory' });
  const output = new Output({ format, target: new BufferTarget() });
  const conversion = await Conversion.init({
    input,
    output,
    tags: {},
    copy: { mode: 'forced' },
    showWarnings: false,
  });
  // The conversion skips tracks that it cannot copy, which is acceptable only for secondary ones.
  const sound = await input.getPrimaryAudioTrack();
  if (conversion.discardedTracks.some(({ track }) => track === picture || track === sound)) {
    throw new Refusal(
      415,
      'unsupportedMedia',
      'The video or audio codec is not supported. Use H.264 and AAC.',
    );
  }
  await conversion.execute();
  return {
    contentType: format.mimeType,
    full: new Uint8Array(output.target.buffer as ArrayBuffer),
    width: picture.displayWidth,
    height: picture.displayHeight,
    durationS,
  };
}

/** Moves a video's picture and sound into a new container, leaving its location behind. */
export async function prepareVideo(path: string, maxSeconds: number) {
  const input = new Input({ source: new FilePathSource(path), formats: [MP4, QTFF, WEBM] });
  try {
    return await queueBufferedJob(repackage, input, maxSeconds);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(415, 'unreadableMedia', 'The video is damaged.');
  } finally {
    input.dispose();
  }
}
