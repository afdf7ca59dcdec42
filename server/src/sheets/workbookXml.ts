// Written here, because hucre's streaming writer can neither style a row nor set the direction.

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIP_TYPES = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';

export const WORKSHEET_PATH = 'xl/worksheets/sheet1.xml';

/** Excel's Text format, which keeps "=1+1" from becoming a formula when its cell is edited. */
const TEXT_FORMAT_ID = 49;
/** Indexes into `cellXfs`. */
const STYLES = { general: 0, text: 1, heading: 2 };
const CHUNK_LENGTH = 64 * 1024;

/** What XML cannot hold, and the underscore of a text such as "_x0041_", which reads as an escape. */
const UNSAFE_CHARACTER = /(?![\t\n])[\p{Cc}\uFFFE\uFFFF]|_(?=x[\dA-Fa-f]{4})/gu;

type Cell = string | number | null;

export interface WorkbookContent {
  tabName: string;
  isRightToLeft?: boolean;
  /** `width` is in characters. */
  columns: { heading: string; width: number; isText?: boolean }[];
  rows: Iterable<Cell[]>;
}

const escapeText = (text: string) =>
  text
    .replace(
      UNSAFE_CHARACTER,
      match => `_x${match.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    )
    .replace(/[&<>"]/g, match => `&#${match.charCodeAt(0)};`);

/** "A" for 0, and "AA" for 26. */
const getColumnName = (index: number): string =>
  index < 0
    ? ''
    : getColumnName(Math.floor(index / 26) - 1) + String.fromCharCode(65 + (index % 26));

function renderRow(line: number, cells: Cell[], styles: number[]) {
  const elements = cells.map((cell, index) => {
    const attributes = `r="${getColumnName(index)}${line}" s="${styles[index]}"`;
    if (cell === null) return `<c ${attributes}/>`;
    if (typeof cell === 'number') return `<c ${attributes}><v>${cell}</v></c>`;
    return `<c ${attributes} t="inlineStr"><is><t xml:space="preserve">${escapeText(cell)}</t></is></c>`;
  });
  return `<row r="${line}">${elements.join('')}</row>`;
}

/** Yields the worksheet in chunks, with a bold and frozen row of headings. */
export function* renderWorksheet({ isRightToLeft, columns, rows }: WorkbookContent) {
  const styles = columns.map(({ isText }) => (isText ? STYLES.text : STYLES.general));
  const columnElements = columns.map(
    ({ width }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" style="${styles[index]}" customWidth="1"/>`,
  );
  const headings = columns.map(column => column.heading);
  const headingStyles = columns.map(() => STYLES.heading);

  let line = 1;
  let chunk = `${DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}">
    <sheetViews><sheetView rightToLeft="${isRightToLeft ? 1 : 0}" workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    <cols>${columnElements.join('')}</cols>
    <sheetData>${renderRow(line, headings, headingStyles)}`;
  for (const row of rows) {
    chunk += renderRow(++line, row, styles);
    if (chunk.length < CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
  }
  yield `${chunk}</sheetData></worksheet>`;
}

/** The parts other than the worksheet, by path. */
export const renderWorkbookParts = (tabName: string) => ({
  '[Content_Types].xml': `${DECLARATION}<Types xmlns="${SCHEMAS}/package/2006/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE}.sheet.main+xml"/>
    <Override PartName="/xl/styles.xml" ContentType="${CONTENT_TYPE}.styles+xml"/>
    <Override PartName="/${WORKSHEET_PATH}" ContentType="${CONTENT_TYPE}.worksheet+xml"/>
  </Types>`,

  '_rels/.rels': `${DECLARATION}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">
    <Relationship Id="rId1" Type="${RELATIONSHIP_TYPES}/officeDocument" Target="xl/workbook.xml"/>
  </Relationships>`,

  'xl/_rels/workbook.xml.rels': `${DECLARATION}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">
    <Relationship Id="rId1" Type="${RELATIONSHIP_TYPES}/worksheet" Target="worksheets/sheet1.xml"/>
    <Relationship Id="rId2" Type="${RELATIONSHIP_TYPES}/styles" Target="styles.xml"/>
  </Relationships>`,

  'xl/workbook.xml': `${DECLARATION}<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_TYPES}">
    <bookViews><workbookView/></bookViews>
    <sheets><sheet name="${escapeText(tabName)}" sheetId="1" r:id="rId1"/></sheets>
  </workbook>`,

  'xl/styles.xml': `${DECLARATION}<styleSheet xmlns="${MAIN_NAMESPACE}">
    <fonts count="2">
      <font><sz val="11"/><name val="Calibri"/></font>
      <font><b/><sz val="11"/><name val="Calibri"/></font>
    </fonts>
    <fills count="2">
      <fill><patternFill patternType="none"/></fill>
      <fill><patternFill patternType="gray125"/></fill>
    </fills>
    <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
    <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
    <cellXfs count="3">
      <xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
      <xf numFmtId="${TEXT_FORMAT_ID}" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
      <xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
    </cellXfs>
    <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
  </styleSheet>`,
});
