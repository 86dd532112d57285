const MEGABYTE = 1024 * 1024;

export const MAX_ROW_COUNT = 10_000;
export const MAX_FILE_BYTES = 20 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 100 * MEGABYTE;
/** Stops reading before rows can be counted. A row may wrap onto several lines. */
export const MAX_LINE_COUNT = 6 * MAX_ROW_COUNT;
/** Cells and text beyond these bounds belong to no statement's table, and are not read. */
export const MAX_LINE_LENGTH = 10_000;
export const MAX_COLUMN_COUNT = 256;
export const MAX_CELL_LENGTH = 500;
