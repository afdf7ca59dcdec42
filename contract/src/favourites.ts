import { z } from 'zod';
import { adCard, adEndpoints } from './ads';
import { endpoint, listOf, pageQuery } from './endpoint';
import { id } from './fields';
import { frame } from './live';

export const FAVOURITES_PER_USER = 500;

/** The user saved or removed a favourite, on any device. */
export const favouritesChangedFrame = frame('favourites.changed', {});

export const favouriteEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/favourites',
    summary: 'Your favourite ads, the last saved first',
    access: 'account',
    query: pageQuery,
    reply: listOf(adCard),
  }),
  ids: endpoint({
    method: 'GET',
    path: '/favourites/ids',
    summary: 'The ids of all your favourite ads, the last saved first',
    access: 'account',
    reply: z.object({ ids: z.array(id) }),
  }),
  ads: endpoint({
    method: 'GET',
    path: '/favourites/ads',
    summary: 'Whole ads from your favourites, by id. No view is counted',
    access: 'account',
    query: adEndpoints.cards.query,
    reply: z.object({ items: z.array(adEndpoints.get.reply) }),
  }),
  add: endpoint({
    method: 'PUT',
    path: '/favourites/:adId',
    summary: 'Save an ad as a favourite',
    access: 'account',
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/favourites/:adId',
    summary: 'Take an ad out of your favourites',
    access: 'account',
  }),
};
