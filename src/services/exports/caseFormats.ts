import { formatExportFileName } from '../../rules/papers/exportFileName';
import { listTeamLegends } from '../../rules/papers/legends';
import type { ExportFormat } from '../../types/exportFormat';
import { toCalendarDate } from '../../utils/calendarDates';
import { writeAndShareFile } from '../sharing';

export const MANIFEST_FORMAT: ExportFormat = {
  key: 'manifest.csv',
  audience: 'team',
  async exportFiles({ caseData }, { device, reportProgress }) {
    const { encodeManifest } = await import('../../writers/manifest');
    const legends = listTeamLegends({ exhibits: caseData.exhibits, clips: [] });
    const bytes = encodeManifest(caseData);
    await reportProgress(1, 1);
    await writeAndShareFile(device, {
      fileName: formatExportFileName(caseData.details.name, 'Manifest', legends, 'csv'),
      writeContent: (writeChunk) => writeChunk(bytes),
    });
  },
};

export const PACKET_FORMAT: ExportFormat = {
  key: 'packet.html',
  audience: 'team',
  async exportFiles(filteredCase, { device, reportProgress }) {
    const { writePacket } = await import('../../writers/packet/packet');
    const { id: caseId, name } = filteredCase.caseData.details;
    await writeAndShareFile(device, {
      fileName: formatExportFileName(name, 'Trial Packet', listTeamLegends(filteredCase.caseData), 'html'),
      mimeType: 'text/html',
      writeContent: (writeChunk) =>
        writePacket(filteredCase, {
          today: toCalendarDate(device.getCurrentTime()),
          readStoredFile: (storedName) => device.files.readFile(caseId, storedName),
          writeChunk,
          reportProgress,
        }),
    });
  },
};
