import { MB } from '@sikka/contract/limits';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  Logging,
  LogLevel,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';
import { stat } from 'node:fs/promises';
import { isDiskFull, Refusal } from '../core/errors';
import type { Prepared } from './mediaRow';
import { queueBufferedJob } from './queues';
import { requirePlayableCodec } from './videoCodecs';

// Over half an hour at 30 frames a second with sound. Each packet costs memory, however small.
const MAX_PACKET_COUNT = 150_000;

// Mediabunny would print its findings about each damaged upload outside the JSON log.
Logging.level = LogLevel.Silent;

/** Throws once the count exceeds `MAX_PACKET_COUNT`. */
async function countPackets(input: Input) {
  let packetCount = 0;
  for (const track of await input.getTracks()) {
    packetCount += (await track.computePacketStats(MAX_PACKET_COUNT + 1)).packetCount;
    if (packetCount > MAX_PACKET_COUNT) {
      const message = `The video has over ${MAX_PACKET_COUNT} video and audio packets.`;
      throw new Refusal(400, 'videoTooLong', message);
    }
  }
  return packetCount;
}

/** `FilePathTarget` ignores a short write, which is how a full disk reports its last bytes. */
async function checkFileSize(path: string, expectedBytes: number) {
  const { size } = await stat(path);
  if (size >= expectedBytes) return;
  const message = `Wrote ${size} of ${expectedBytes} bytes to ${path}.`;
  throw Object.assign(new Error(message), { code: 'ENOSPC' });
}

async function remuxVideo(input: Input, outputPath: string, maxSeconds: number): Promise<Prepared> {
  const videoTrack = await input.getPrimaryVideoTrack();
  if (!videoTrack) throw new Refusal(415, 'unreadableMedia', 'The video has no picture.');
  const audioTrack = await input.getPrimaryAudioTrack();
  await requirePlayableCodec(videoTrack);
  if (audioTrack) await requirePlayableCodec(audioTrack);
  const durationS = await input.computeDuration();
  // Rounded, because a camera that stops at the limit runs a few frames past it.
  if (Math.round(durationS) > maxSeconds) {
    throw new Refusal(400, 'videoTooLong', `The video is longer than ${maxSeconds} seconds.`);
  }
  const maximumPacketCount = await countPackets(input);

  // Reserving space puts the index first, for playback during download, without buffering frames.
  const format = new Mp4OutputFormat({ fastStart: 'reserve' });
  const target = new FilePathTarget(outputPath, { chunkSize: MB });
  let byteLength = 0;
  target.on('write', ({ end }) => (byteLength = Math.max(byteLength, end)));
  const output = new Output({ format, target });
  const conversion = await Conversion.init({
    input,
    output,
    // A secondary track, such as an iPhone's spatial audio, may have any codec.
    tracks: 'primary',
    video: { maximumPacketCount },
    audio: { maximumPacketCount },
    tags: {},
    copy: { mode: 'forced' },
    showWarnings: false,
  });
  // The conversion silently skips a track that it cannot copy.
  if (
    conversion.discardedTracks.some(({ track }) => track === videoTrack || track === audioTrack)
  ) {
    // Closes the target's file. A conversion does that itself only once it executes.
    await output.cancel();
    throw new Refusal(415, 'unsupportedMedia', 'The video cannot be remuxed without transcoding.');
  }
  await conversion.execute();
  await checkFileSize(outputPath, byteLength);
  return {
    contentType: format.mimeType,
    full: { path: outputPath, byteLength },
    width: videoTrack.displayWidth,
    height: videoTrack.displayHeight,
    durationS,
  };
}

/** Copies a video's tracks, without its location metadata, into a new file in the directory of `path`. */
export async function prepareVideo(path: string, maxSeconds: number) {
  // Cached buffers reach V8's old generation, which frees them late.
  const source = new FilePathSource(path, { maxCacheSize: MB });
  const input = new Input({ source, formats: [MP4, QTFF] });
  try {
    return await queueBufferedJob(remuxVideo, input, `${path}.remuxed`, maxSeconds);
  } catch (error) {
    if (error instanceof Refusal || isDiskFull(error)) throw error;
    throw new Refusal(415, 'unreadableMedia', 'The video is damaged.');
  } finally {
    input.dispose();
  }
}
