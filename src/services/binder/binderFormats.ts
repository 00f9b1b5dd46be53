import { DEFAULT_BINDER_SETTINGS } from '../../types/binder';
import type { ExportFormat } from '../../types/exportFormat';
import { backUpCase } from '../backup/backUpCase';
import { createBinderFormat } from './binderFormat';
import { createJurySetFormat } from './jurySetFormat';

/** Each binder, jury set and backup format, with the settings that leave confidential exhibits out. */
export const BINDER_FORMATS: ExportFormat[] = [
  createBinderFormat(DEFAULT_BINDER_SETTINGS),
  createBinderFormat({ ...DEFAULT_BINDER_SETTINGS, output: 'separateFiles' }),
  createJurySetFormat({ omitsWithheld: true, addsStickers: false }),
  createJurySetFormat({ omitsWithheld: true, addsStickers: true }),
  {
    key: 'backup.zip',
    audience: 'backup',
    exportFiles: async (caseData, { device, reportProgress }) => {
      await backUpCase(device, caseData, reportProgress);
    },
  },
];
