export interface ScenePalette {
  wall: string;
  wood: string;
  fabric: string;
  sky: string;
}

/** Like a photograph, a drawing has the same colours in both themes. */
export const SCENE_PALETTES: ScenePalette[] = [
  { wall: '#EFE6D8', wood: '#9A7350', fabric: '#1A3C5E', sky: '#B9D7F0' },
  { wall: '#D9E4DF', wood: '#B8976C', fabric: '#3F7263', sky: '#F6DDB0' },
  { wall: '#33465C', wood: '#6F5643', fabric: '#C9A84C', sky: '#7FA3CB' },
  { wall: '#EBD9CF', wood: '#7D5A48', fabric: '#A5533F', sky: '#F3C79B' },
  { wall: '#DDE1EA', wood: '#8C8479', fabric: '#5B6C9B', sky: '#CFE6EE' },
];

export const LINEN = '#FBFAF7';
export const LIGHT = '#F6D98A';
export const LEAF = '#4C8460';
export const SLATE = '#39434F';
export const LANTERN = '#C5402C';
export const PAVING = '#A9AFB4';
export const PATHWAY = '#D5D2CA';
export const MARBLE = '#E6E0D4';
export const DECK = '#E6DCC8';
export const WATER = '#3E9BC0';
export const NAVY_PAINT = '#2B4A6B';
