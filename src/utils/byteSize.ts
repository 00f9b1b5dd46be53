import { formatCount } from './text';

const UNITS = [
  { name: 'GB', byteSize: 1024 ** 3 },
  { name: 'MB', byteSize: 1024 ** 2 },
  { name: 'KB', byteSize: 1024 },
];

/** "812 bytes", "45.5 KB", "200 MB" */
export function formatByteSize(byteSize: number): string {
  const unit = UNITS.find((candidate) => byteSize >= candidate.byteSize);
  return unit
    ? `${Number((byteSize / unit.byteSize).toFixed(1))} ${unit.name}`
    : formatCount(byteSize, 'byte');
}
