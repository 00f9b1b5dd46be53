export type Tone = 'teal' | 'success' | 'warning' | 'info' | 'danger' | 'confidential' | 'neutral';

/** `text` on `fill` has a contrast of at least 4.5:1. */
type Tones = Record<Tone, { text: string; fill: string }>;

const LIGHT_TONES: Tones = {
  teal: { text: '#0B4D64', fill: '#E0EEF3' },
  success: { text: '#0B7D57', fill: '#D1FAE5' },
  warning: { text: '#9B6306', fill: '#FEF3C7' },
  info: { text: '#0B5FE8', fill: '#DBEAFE' },
  danger: { text: '#D11212', fill: '#FEE2E2' },
  confidential: { text: '#7942F5', fill: '#EDE9FE' },
  neutral: { text: '#475569', fill: '#F1F5F9' },
};

const DARK_TONES: Tones = {
  teal: { text: '#5CC3E8', fill: '#12384A' },
  success: { text: '#11C98C', fill: '#064E3B' },
  warning: { text: '#F6A721', fill: '#78350F' },
  info: { text: '#6EA3F8', fill: '#1E3A5F' },
  danger: { text: '#F69292', fill: '#7F1D1D' },
  confidential: { text: '#AA88F8', fill: '#3B1F7E' },
  neutral: { text: '#94A3B8', fill: '#2A2A3C' },
};

const LIGHT_ROLES = {
  band: '#0B4D64',
  heroEnd: '#002873',
  onBand: '#FFFFFF',
  onBandSecondary: 'rgba(255, 255, 255, 0.82)',
  bandWell: 'rgba(255, 255, 255, 0.14)',
  tealFill: '#0B4D64',
  tealText: '#0B4D64',
  accent: '#F59E0B',
  onAccent: '#0F172A',
  dangerFill: '#D11212',
  page: '#F8FAFC',
  card: '#FFFFFF',
  well: '#F1F5F9',
  border: '#E2E8F0',
  inputEdge: '#728FB6',
  text: '#0F172A',
  secondary: '#475569',
  muted: '#5E718D',
  backdrop: 'rgba(15, 23, 42, 0.6)',
  toast: '#0F172A',
};

export type ColorRole = keyof typeof LIGHT_ROLES;

export const COLOR_NAMES = Object.keys({ ...LIGHT_ROLES, ...LIGHT_TONES }) as (ColorRole | Tone)[];

export interface Palette extends Record<ColorRole, string> {
  scheme: 'light' | 'dark';
  tones: Tones;
}

export const LIGHT_PALETTE: Palette = { ...LIGHT_ROLES, scheme: 'light', tones: LIGHT_TONES };

export const DARK_PALETTE: Palette = {
  ...LIGHT_ROLES,
  scheme: 'dark',
  tones: DARK_TONES,
  tealFill: '#0E6B8C',
  tealText: '#149DCD',
  page: '#0F0F1A',
  card: '#1E1E2E',
  well: '#2A2A3C',
  border: '#3A3A4C',
  inputEdge: '#717193',
  text: '#E2E8F0',
  secondary: '#94A3B8',
  muted: '#8593A7',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  toast: '#3A3A4C',
};

export function resolveColor(palette: Palette, color: ColorRole | Tone): string {
  return color in palette.tones ? palette.tones[color as Tone].text : palette[color as ColorRole];
}

/** The `boxShadow` of the row whose detail is open beside its list. */
export function getActiveOutline(palette: Palette): string {
  return `inset 0 0 0 2px ${palette.tealText}`;
}
