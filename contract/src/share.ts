import { describeRequest, endpoint } from './endpoint';

export const shareEndpoints = {
  page: endpoint({
    method: 'GET',
    path: '/a/:id',
    summary: 'The public web page of an ad',
    access: 'public',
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

export const getShareUrl = (publicUrl: string, id: string) =>
  publicUrl + describeRequest(shareEndpoints.page, { id }).url;

export const getPreviewImageUrl = (publicUrl: string, id: string) =>
  publicUrl + describeRequest(shareEndpoints.previewImage, { id }).url;
