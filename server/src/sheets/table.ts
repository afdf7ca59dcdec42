/** One way to see a file as rows of cells: a tab of a workbook, or text cut at one separator. */
export interface Table {
  /** Set for a workbook with several non-empty tabs. */
  tabName?: string;
  /** The rows among which the headings must be. */
  top: string[][];
  /** Every row, empty ones included, so that a row's place is its line. */
  all(): string[][];
}
