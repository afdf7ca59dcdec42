export interface TableRow {
  /** 1-based from the top of the file, counting titles and empty rows. */
  line: number;
  /** Text by column index. */
  values: string[];
}

/** One way to see a file as rows of cells: a tab of a workbook, or text cut at one separator. */
export interface Table {
  tabName?: string;
  /** True for the tab that was open when the workbook was saved. */
  isActive?: boolean;
  /** The rows among which the headings must be. Long cells may be truncated. */
  topRows: TableRow[];
  readRows(): AsyncIterable<TableRow>;
}
