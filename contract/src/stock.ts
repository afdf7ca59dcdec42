import { z } from 'zod';
import { carFields } from './adFields';
import { adStatuses } from './adStatus';
import { endpoint, jsonParam } from './endpoint';
import { id } from './fields';
import { MB } from './limits';
import { bulkActions } from './myAds';
import { listSpecNames, type SpecName } from './specs';
import { languages, vocabulary, type Topic } from './vocabulary';

export const stockLimits = {
  fileBytes: 64 * MB,
  /** As many as an account has ads, so that every export imports back. */
  rows: 20_000,
  rowsPerBatch: 100,
} as const;

/** The car fields that a sheet can state, in the column order of an export. */
export const stockFields = [
  'vin',
  'stockNumber',
  'makeName',
  'modelName',
  'trimName',
  'year',
  'priceAed',
  'mileageKm',
  ...(listSpecNames(spec => spec.headings) as SpecName<{ headings: object }>[]),
  'city',
  'description',
] as const;
export type StockField = (typeof stockFields)[number];

export const isChoiceField = (field: string): field is StockField & Topic => field in vocabulary;

/** `title` is year, make and model in one cell. `adId` is the column that an export adds. */
const auxiliaryFields = ['title', 'status', 'mileageUnit', 'currency', 'adId'] as const;

export const isAuxiliaryField = (field: string): field is (typeof auxiliaryFields)[number] =>
  auxiliaryFields.some(name => name === field);

export const columnFields = [...stockFields, ...auxiliaryFields] as const;
export type ColumnField = (typeof columnFields)[number];

const stockField = z.enum(stockFields);
const columnField = z.enum(columnFields);

const stockAd = carFields
  .omit({ showPhone: true, generationId: true, trimId: true, equipment: true })
  .omit({ minOfferAed: true, hasLoan: true })
  .partial()
  .extend({ kind: z.literal('car') });
export type StockAd = z.output<typeof stockAd>;

const rowIssue = z.object({
  code: z.string(),
  message: z.string(),
  field: columnField.optional(),
  /** The text of the cell, or the value that the issue is about. */
  value: z.string().optional(),
});
export type RowIssue = z.output<typeof rowIssue>;

const fieldValue = z.union([z.string(), z.number()]);
const title = z.record(z.enum(languages), z.string());
const statusAction = z.enum(bulkActions);

const previewRow = z.object({
  line: z.int(),
  action: z.enum(['create', 'update', 'unchanged', 'skip']),
  /** The parsed values, without an unchanged description. Absent for a skipped row. */
  ad: stockAd.optional(),
  /** The ad's title after the import, by language. Absent for a skipped row. */
  title: title.optional(),
  /** Why the row is skipped. */
  errors: z.array(rowIssue),
  /** The cells that are omitted, and the values to check. */
  warnings: z.array(rowIssue),
  /** The start of each non-blank cell's text. */
  cells: z.partialRecord(columnField, z.string()),
  /** The fields of `ad` that were decoded from the VIN. */
  vinFields: z.array(stockField),
  changes: z.array(z.object({ field: stockField, from: fieldValue.nullable(), to: fieldValue })),
  /** The importer's ad that the row matched. */
  adId: id.optional(),
  adStatus: z.enum(adStatuses).optional(),
  /** What the row's status does to that ad. */
  statusAction: statusAction.optional(),
  /** The idempotency key of a new row that has no VIN and no stock number. */
  clientId: id.optional(),
});
export type PreviewRow = z.output<typeof previewRow>;

const previewColumn = z.object({
  index: z.int(),
  heading: z.string(),
  /** Null for a column that is not imported. */
  field: columnField.nullable(),
  example: z.string(),
});
export type PreviewColumn = z.output<typeof previewColumn>;

const missingAd = z.object({
  id,
  title,
  vin: z.string().nullable(),
  stockNumber: z.string().nullable(),
  priceAed: z.int().nullable(),
});
export type MissingAd = z.output<typeof missingAd>;

const stockPreview = z.object({
  /** The workbook's tab that was read. */
  tabName: z.string().optional(),
  /** The workbook's visible tabs that have a known heading. */
  tabNames: z.array(z.string()),
  columns: z.array(previewColumn),
  rows: z.array(previewRow),
  /** The importer's active cars that no row matches. */
  missingAds: z.array(missingAd),
});
export type StockPreview = z.output<typeof stockPreview>;

const columnOverrides = z
  .record(z.string().regex(/^\d+$/), columnField.nullable())
  .describe('The field for each 0-based column index, in place of the one that its heading names.');
export type ColumnOverrides = z.output<typeof columnOverrides>;

const previewOptions = z.object({
  columns: jsonParam(columnOverrides).optional(),
  tab: z.string().describe('The name of the tab to read, in place of the active one.').optional(),
});
export type PreviewOptions = z.output<typeof previewOptions>;

/** Absent for a row that changes one of `missingAds`. */
const line = z.int().optional();

/** A row with an `adId` and no changes confirms that the ad is still for sale. */
const importRow = z
  .object({
    line,
    ad: stockAd,
    adId: id.optional(),
    statusAction: statusAction.optional(),
    clientId: id.optional(),
  })
  .refine(row => row.adId ?? row.clientId ?? row.ad.vin ?? row.ad.stockNumber, {
    path: ['clientId'],
    error: 'required',
  })
  .refine(row => row.adId ?? !row.statusAction, { path: ['adId'], error: 'required' });
export type ImportRow = z.output<typeof importRow>;

const importResult = z.discriminatedUnion('outcome', [
  z.object({ line, outcome: z.enum(['created', 'updated', 'sold', 'confirmed']), adId: id }),
  z.object({ line, outcome: z.literal('failed'), error: rowIssue }),
]);
export type ImportResult = z.output<typeof importResult>;

export const stockEndpoints = {
  preview: endpoint({
    method: 'POST',
    path: '/stock/preview',
    summary: 'Parse a CSV or XLSX stock sheet and describe what importing it would do',
    access: 'member',
    query: previewOptions,
    upload: true,
    reply: stockPreview,
  }),
  import: endpoint({
    method: 'POST',
    path: '/stock/import',
    summary: 'Save a batch of previewed rows. Idempotent',
    access: 'member',
    body: z.object({ rows: z.array(importRow).max(stockLimits.rowsPerBatch) }),
    reply: z.object({ rows: z.array(importResult) }),
  }),
  drafts: endpoint({
    method: 'GET',
    path: '/stock/drafts',
    summary: "The ids of the caller's car drafts, oldest first, starting at `fromId`",
    access: 'account',
    query: z.object({ fromId: id.optional() }),
    reply: z.object({ ids: z.array(id) }),
  }),
  count: endpoint({
    method: 'GET',
    path: '/stock/count',
    summary: "The number of the caller's unsold cars",
    access: 'account',
    reply: z.object({ carCount: z.int() }),
  }),
  export: endpoint({
    method: 'GET',
    path: '/stock/export',
    summary: "The caller's unsold cars as an XLSX file",
    access: 'account',
    query: z.object({ language: z.enum(languages).default('en') }),
    produces: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  }),
};
