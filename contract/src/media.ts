import { z } from 'zod';
import { endpoint } from './endpoint';
import { id } from './fields';
import { limits } from './limits';

const mediaKind = z.enum(['photo', 'video', 'file']);
export type MediaKind = z.output<typeof mediaKind>;

const mediaPurpose = z.enum(['ad', 'avatar', 'chat', 'licence']);
export type MediaPurpose = z.output<typeof mediaPurpose>;

/** The kinds of file that each purpose takes, with the most bytes of each. */
export const uploadLimits: Record<MediaPurpose, Partial<Record<MediaKind, number>>> = {
  ad: { photo: limits.photoBytes, video: limits.videoBytes },
  avatar: { photo: limits.photoBytes },
  chat: { photo: limits.chatFileBytes, video: limits.chatFileBytes, file: limits.chatFileBytes },
  licence: { photo: limits.photoBytes, file: limits.photoBytes },
};

export const media = z
  .object({
    mediaKey: id,
    kind: mediaKind,
    url: z.string(),
    /** A photo at the size of a result card. */
    cardUrl: z.string().optional(),
    /** A photo's average colour, to show while it loads. */
    tint: z.string().optional(),
    width: z.int().optional(),
    height: z.int().optional(),
    durationS: z.number().optional(),
    fileName: z.string().optional(),
    bytes: z.int(),
  })
  .meta({ id: 'Media' });
export type Media = z.output<typeof media>;

export const mediaEndpoints = {
  upload: endpoint({
    method: 'POST',
    path: '/media',
    summary: 'Upload a photo, a video, a chat file or a trade licence',
    access: 'member',
    query: z.object({
      purpose: mediaPurpose.default('ad'),
      kind: mediaKind
        .describe('In a chat, `file` keeps an image in its own format and size, not as a photo.')
        .optional(),
    }),
    upload: true,
    reply: media,
  }),
  download: endpoint({
    method: 'GET',
    path: '/media/:key',
    summary: 'A stored file. Private files need the signed address that the API gave',
    access: 'public',
    query: z.object({
      size: z.enum(['full', 'card']).default('full'),
      expires: z.coerce.number<number>().optional(),
      signature: z.string().optional(),
    }),
    produces: '*/*',
  }),
};
