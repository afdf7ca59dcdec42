import { z } from 'zod';
import { describeRequest, endpoint } from './endpoint';

export const shareEndpoints = {
  page: endpoint({
    method: 'GET',
    path: '/a/:id',
    summary: 'The public web page of an ad. `?lang=en` or `?lang=ar` overrides `Accept-Language`',
    access: 'public',
    produces: 'text/html',
  }),
  shopPage: endpoint({
    method: 'GET',
    path: '/s/:id',
    summary: 'The public web page of a trader’s shop',
    access: 'public',
    produces: 'text/html',
  }),
  openApp: endpoint({
    method: 'GET',
    path: '/open',
    summary: 'A web page whose button opens a screen of the app',
    access: 'public',
    query: z.object({ path: z.string().startsWith('/') }),
    produces: 'text/html',
  }),
  previewImage: endpoint({
    method: 'GET',
    path: '/a/:id/preview.jpg',
    summary: 'The Open Graph image of an ad',
    access: 'public',
    produces: 'image/jpeg',
  }),
};

export const appLinkEndpoints = {
  android: endpoint({
    method: 'GET',
    path: '/.well-known/assetlinks.json',
    summary: 'The Digital Asset Links statements for Android App Links',
    access: 'public',
    reply: z.array(z.looseObject({})),
  }),
  apple: endpoint({
    method: 'GET',
    path: '/.well-known/apple-app-site-association',
    summary: 'The association file for iOS Universal Links',
    access: 'public',
    reply: z.looseObject({}),
  }),
};

export const getShareUrl = (publicUrl: string, id: string) =>
  publicUrl + describeRequest(shareEndpoints.page, { id }).url;

export const getShopUrl = (publicUrl: string, id: string) =>
  publicUrl + describeRequest(shareEndpoints.shopPage, { id }).url;

export const getOpenAppUrl = (publicUrl: string, path: string) =>
  publicUrl + describeRequest(shareEndpoints.openApp, { path }).url;

export const getPreviewImageUrl = (publicUrl: string, id: string) =>
  publicUrl + describeRequest(shareEndpoints.previewImage, { id }).url;
