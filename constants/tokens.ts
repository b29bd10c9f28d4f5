/** The design tokens. Tailwind reads this file too, so it imports nothing. */
export const PALETTE = {
  forest: '#1E2F28',
  moss: '#35493F',
  mist: '#C9D2CD',
  champagne: '#D4C19C',
  cream: '#F6F1E6',
  bronze: '#836A39',
  page: '#F9F9F9',
  card: '#FFFFFF',
  field: '#F4F5F7',
  track: '#F0F0F0',
  line: '#E0E0E0',
  edge: '#8E8E8E',
  ink: '#141A17',
  quiet: '#6D6D6D',
  good: '#277D3E',
  'good-tint': '#E6F4EA',
  bad: '#D02416',
  'bad-tint': '#FCE8E6',
  night: '#0B100E',
} as const;

export const GEM_TINTS = {
  red: '#C2213B',
  orange: '#E8812B',
  yellow: '#EBC232',
  green: '#1F9460',
  blue: '#2B5FC4',
  purple: '#8049B5',
  pink: '#EA7FA9',
  brown: '#8C5A33',
  black: '#2B2D31',
  white: '#EFEBE2',
  gray: '#92989F',
  colorless: '#DCEAF1',
} as const;

export const FONT_FAMILIES = {
  regular: 'Manrope_500Medium',
  semi: 'Manrope_600SemiBold',
  strong: 'Manrope_700Bold',
} as const;

/** Font size and line height. */
export const TYPE_SCALE = {
  hero: ['34px', '42px'],
  title: ['28px', '36px'],
  heading: ['18px', '24px'],
  subhead: ['16px', '22px'],
  body: ['14px', '20px'],
  meta: ['12px', '17px'],
  caps: ['11px', '16px'],
} as const;

export const CORNERS = { badge: '6px', control: '10px', card: '16px', sheet: '28px' } as const;

export const FLOATING_SHADOW = '0 6px 20px rgba(20, 26, 23, 0.14)';

export const METRICS = {
  gutter: 20,
  contentWidth: 760,
  tabBarHeight: 64,
  /** The floating button and the gap under it. */
  floatingRoom: 72,
} as const;
