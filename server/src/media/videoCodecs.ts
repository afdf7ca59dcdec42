import type { InputTrack } from 'mediabunny';
import { Refusal } from '../core/errors';

/** RFC 6381 codec strings of 8-bit H.264 (the Baseline, Main and High profiles), AAC and MP3. */
const PLAYABLE_CODEC = /^(avc[13]\.(42|4d|64)|mp4a\.|mp3$)/i;

/** The server does not transcode, so it accepts only what every Android phone and iPhone plays. */
export async function requirePlayableCodec(track: InputTrack) {
  const codec = (await track.getCodecParameterString()) ?? 'unknown';
  if (PLAYABLE_CODEC.test(codec)) return;
  const message = `The ${track.type} codec (${codec}) is not supported. Use 8-bit H.264 and AAC.`;
  throw new Refusal(415, 'unsupportedMedia', message);
}
