import Papa from 'papaparse'
import { Settings } from '@handball/types/settings/settings'

// papaparse's own pattern lets a formula with a line break in it through.
const FORMULA = /^\s*[=+\-@]|^[\t\r]/

/** The mark at the start tells Excel that it is UTF-8. */
export const csvText = (
    rows: unknown[][],
    delimiter: Settings['csvSeparator'],
): string =>
    Papa.BYTE_ORDER_MARK +
    Papa.unparse(rows, {
        delimiter,
        newline: '\r\n',
        escapeFormulae: FORMULA,
        // A spreadsheet that expects the other separator must not split a name.
        quotes: (cell: unknown) => /[,;\t]/.test(String(cell)),
    })
