import { z } from 'zod';
import { endpoint } from './endpoint';

export const STATS_DAY_COUNT = 30;

export const metrics = ['views', 'favourites', 'chats', 'calls'] as const;
export type Metric = (typeof metrics)[number];

export const metricCounts = z.object({
  views: z.int(),
  favourites: z.int(),
  chats: z.int(),
  calls: z.int().default(0).describe('Taps on Call or WhatsApp.'),
});
export type MetricCounts = z.output<typeof metricCounts>;

const dailyCounts = metricCounts.extend({ date: z.iso.date() });
export type DailyCounts = z.output<typeof dailyCounts>;

const dailyStats = z
  .object({
    days: z.array(dailyCounts).describe('Dubai calendar days, oldest first, ending today.'),
    totals: metricCounts.describe('The sums over `days`.'),
  })
  .meta({ id: 'DailyStats' });
export type DailyStats = z.output<typeof dailyStats>;

export const adStatsEndpoints = {
  recordCall: endpoint({
    method: 'POST',
    path: '/ads/:id/calls',
    summary: 'Count a tap on Call or WhatsApp as a lead for the seller',
    access: 'member',
  }),
  ad: endpoint({
    method: 'GET',
    path: '/ads/:id/stats',
    summary: `Daily views, favourites and leads of one of your ads, for ${STATS_DAY_COUNT} days`,
    access: 'account',
    reply: dailyStats,
  }),
  seller: endpoint({
    method: 'GET',
    path: '/me/ads/stats',
    summary: `Daily views, favourites and leads of all your ads, for ${STATS_DAY_COUNT} days`,
    access: 'account',
    reply: dailyStats,
  }),
};
