import { z } from 'zod';
import { adCard } from './ads';
import { endpoint, listOf, pageQuery } from './endpoint';
import { id } from './fields';

export const FAVOURITES_PER_USER = 500;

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
    summary: 'The ids of all your favourite ads',
    access: 'account',
    reply: z.object({ ids: z.array(id) }),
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
