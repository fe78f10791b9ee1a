import type { ExportCell } from '@varco/domain/export/exportTables';
import { unparse } from 'papaparse';

/** Without it, Excel reads the file in the system's code page and corrupts accents. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern does not match a value that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Uses the separators that Excel expects in `locale`: a decimal comma goes with a semicolon. */
export function serializeCsv(rows: ExportCell[][], locale: string | undefined): string {
  const hasDecimalComma = new Intl.NumberFormat(locale).format(0.5).includes(',');

  function formatCell(cell: ExportCell): ExportCell {
    return hasDecimalComma && typeof cell === 'number' ? String(cell).replace('.', ',') : cell;
  }

  const formattedRows = rows.map((row) => row.map(formatCell));
  const delimiter = hasDecimalComma ? ';' : ',';
  return BYTE_ORDER_MARK + unparse(formattedRows, { delimiter, escapeFormulae: FORMULA_PATTERN });
}
