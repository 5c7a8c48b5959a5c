import palette from './palette.json';

export type ColorName = keyof typeof palette.light;
export type Colors = Record<ColorName, string>;

export const COLORS: Record<'light' | 'dark', Colors> = palette;

export const FONT_FAMILY = 'Inter';

/** Font size and line height. */
export const FONT_SIZES: Record<string, [string, string]> = {
  caption: ['12px', '16px'],
  body: ['14px', '20px'],
  row: ['15px', '21px'],
  button: ['16px', '22px'],
  title: ['17px', '23px'],
  header: ['18px', '24px'],
  figure: ['20px', '26px'],
  price: ['22px', '28px'],
  display: ['24px', '30px'],
  hero: ['28px', '34px'],
};

export const RADII = {
  tag: '8px',
  field: '12px',
  button: '14px',
  card: '16px',
  raised: '18px',
  chip: '20px',
  sheet: '24px',
};

export const RAISED_SHADOW = '0 3px 14px rgba(0, 0, 0, 0.12)';
