export const ENTRY_FORMATS = ['measured', 'straightened', 'plain', 'postcard'] as const;

export type EntryFormat = (typeof ENTRY_FORMATS)[number];

export function getExportFileName(entryDate: string, format: EntryFormat): string {
  return `Evenline-${entryDate}-${format}.jpg`;
}
