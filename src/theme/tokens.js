// Design tokens. Gray carries the layout, indigo marks actions, and status colors mark status.

const sharedColors = {
  onPrimary: '#FFFFFF',
  destructive: '#D92D20',
  inverseSurface: '#344054',
  inverseOnSurface: '#FFFFFF',
  // For charts, where the darker status text colors are hard to tell apart.
  successFill: '#17B26A',
  infoFill: '#2E90FA',
  warningFill: '#F79009',
  errorFill: '#F04438',
  // A signature is dark ink on white paper in both themes.
  signaturePaper: '#FFFFFF',
  signatureInk: '#101828',
  signatureCaption: '#667085',
  signatureRule: '#E4E7EC',
};

export const lightColors = {
  ...sharedColors,
  background: '#F4F5F7',
  surface: '#FFFFFF',
  surfaceVariant: '#EAECF0',
  surfaceRaised: '#FFFFFF',
  outline: '#828A9B',
  outlineVariant: '#E4E7EC',
  buttonOutline: '#C5CAD5',
  onSurface: '#101828',
  onSurfaceVariant: '#475467',
  onSurfaceMuted: '#667085',
  primary: '#3538CD',
  primaryContainer: '#EEF2FF',
  primaryMuted: '#C7D7FE',
  link: '#3538CD',
  success: '#067647',
  successContainer: '#ECFDF3',
  warning: '#B54708',
  warningContainer: '#FFFAEB',
  error: '#B42318',
  errorContainer: '#FEF3F2',
  info: '#175CD3',
  infoContainer: '#EFF8FF',
  neutral: '#475467',
  backdrop: 'rgba(16, 24, 40, 0.5)',
};

export const darkColors = {
  ...sharedColors,
  background: '#0C111D',
  surface: '#161B26',
  surfaceVariant: '#242B3A',
  surfaceRaised: '#475064',
  outline: '#6B7385',
  outlineVariant: '#262D3B',
  buttonOutline: '#475064',
  onSurface: '#F5F5F6',
  onSurfaceVariant: '#C0C5CF',
  onSurfaceMuted: '#98A0AE',
  primary: '#444CE7',
  primaryContainer: '#1E2450',
  primaryMuted: '#2D3382',
  link: '#A4BCFD',
  success: '#75E0A7',
  successContainer: '#0B2A1D',
  warning: '#FEC84B',
  warningContainer: '#33240A',
  error: '#FDA29B',
  errorContainer: '#3A1512',
  info: '#84CAFF',
  infoContainer: '#102A4C',
  neutral: '#C0C5CF',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const lightAvatarColors = [
  { background: '#D1E9FF', text: '#175CD3' },
  { background: '#FEF0C7', text: '#93370D' },
  { background: '#DCFAE6', text: '#067647' },
  { background: '#E0EAFF', text: '#3538CD' },
  { background: '#EBE9FE', text: '#5925DC' },
];

export const darkAvatarColors = [
  { background: '#102A4C', text: '#84CAFF' },
  { background: '#3D2B0B', text: '#FEC84B' },
  { background: '#0E3625', text: '#75E0A7' },
  { background: '#262D66', text: '#A4BCFD' },
  { background: '#2E2160', text: '#BDB4FE' },
];

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { control: 10, section: 12, sheet: 16, pill: 999 };

export const sizes = {
  touchTarget: 44,
  control: 48,
  row: 52,
  listPaneWidth: 360,
  maxFormWidth: 640,
  maxPageWidth: 1040,
  stackedLayoutWidth: 280,
  wideLayoutWidth: 768,
};

// Android ignores fontWeight for a bundled font, so each weight is its own family.
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const MAX_FONT_SCALE = 2;
// Headings start large, so they grow less, as the system's own do.
export const MAX_HEADING_FONT_SCALE = 1.3;

export const typography = {
  hero: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.5 },
  display: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  metric: { fontFamily: fontFamilies.semiBold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 20 },
  bodySemiBold: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  secondaryMedium: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
};
