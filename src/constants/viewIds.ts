export const LIST_ROW_ID_PREFIX = 'list-row-';
