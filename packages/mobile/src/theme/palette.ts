const light = {
  background: '#f8fafc',
  surface: '#ffffff',
  quietSurface: '#eef1f6',
  hairline: '#e6eaf0',
  text: '#1b2233',
  secondText: '#475569',
  thirdText: '#5f6c80',
  accent: '#6450c8',
  accentTint: '#eeebfb',
  onAccent: '#ffffff',
  /** Only for an error or a destructive confirmation. */
  danger: '#b42318',
  scrim: '#11172666',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  background: '#111726',
  surface: '#1b2335',
  quietSurface: '#252f45',
  hairline: '#283248',
  text: '#eef1f7',
  secondText: '#b4bfd0',
  thirdText: '#98a5b9',
  accent: '#b1a2f7',
  accentTint: '#2c2850',
  onAccent: '#17122f',
  danger: '#fda29b',
  scrim: '#00000099',
};

export const PALETTES = { light, dark };
