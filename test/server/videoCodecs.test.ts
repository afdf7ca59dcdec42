import { mediaEndpoints } from '@sikka/contract/media';
import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  WebMOutputFormat,
} from 'mediabunny';
import { readFileSync } from 'node:fs';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const seller = server.member();

const H264_FILE = readFileSync('test/fixtures/located.mp4');
const h264Input = new Input({ source: new BufferSource(H264_FILE), formats: [MP4] });
const h264Track = await h264Input.getPrimaryVideoTrack();
const { data: FRAME } = await new EncodedPacketSink(h264Track).getFirstPacket();

const STEREO = { numberOfChannels: 2, sampleRate: 48_000 };
const DECODER_CONFIGS = {
  avc: await h264Track.getDecoderConfig(),
  hevc: {
    codec: 'hev1.2.4.L120.B0',
    codedWidth: 64,
    codedHeight: 48,
    description: Buffer.from('010220000000b0000000000078f000fcfdfafa00000f00', 'hex'),
  },
  vp9: { codec: 'vp09.00.10.08', codedWidth: 64, codedHeight: 48 },
  aac: { ...STEREO, codec: 'mp4a.40.2', description: Buffer.from('1190', 'hex') },
  opus: { ...STEREO, codec: 'opus' },
};

/** A file with one packet in each track. The server decodes none, so all hold the same bytes. */
async function createVideo(videoCodec, audioCodec, format = new Mp4OutputFormat()) {
  const output = new Output({ format, target: new BufferTarget() });
  const video = new EncodedVideoPacketSource(videoCodec);
  const audio = new EncodedAudioPacketSource(audioCodec);
  output.addVideoTrack(video);
  output.addAudioTrack(audio);
  await output.start();
  const packet = new EncodedPacket(FRAME, 'key', 0, 1);
  await video.add(packet, { decoderConfig: DECODER_CONFIGS[videoCodec] });
  await audio.add(packet, { decoderConfig: DECODER_CONFIGS[audioCodec] });
  await output.finalize();
  return Buffer.from(output.target.buffer);
}

const getRefusal = bytes => seller.refusal(mediaEndpoints.upload, { file: { name: 'car', bytes } });

test('H.264 with AAC is accepted', async () => {
  const file = { name: 'car', bytes: await createVideo('avc', 'aac') };

  expect(await seller.call(mediaEndpoints.upload, { file })).toMatchObject({ kind: 'video' });
});

test.each([
  ['hevc', 'aac', 'video codec (hvc1'],
  ['vp9', 'aac', 'video codec (vp09'],
  ['avc', 'opus', 'audio codec (opus)'],
])('%s with %s is refused, and the message names the codec', async (video, audio, text) => {
  expect(await getRefusal(await createVideo(video, audio))).toMatchObject({
    code: 'unsupportedMedia',
    message: expect.stringContaining(text),
  });
});

test('10-bit H.264 is refused', async () => {
  const HIGH_10_PROFILE = 0x6e;
  const bytes = Buffer.from(H264_FILE);
  bytes.writeUInt8(HIGH_10_PROFILE, bytes.indexOf('avcC') + 5);

  expect(await getRefusal(bytes)).toMatchObject({ code: 'unsupportedMedia' });
});

test('WebM is refused', async () => {
  const bytes = await createVideo('vp9', 'opus', new WebMOutputFormat());

  expect(await getRefusal(bytes)).toMatchObject({ code: 'unsupportedMedia' });
});
