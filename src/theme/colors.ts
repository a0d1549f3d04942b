import { useColorScheme } from 'react-native';

const light = {
  paper: '#F7F1E5',
  page: '#FFFCF5',
  ink: '#2A241C',
  quiet: '#695F50',
  rule: '#E2D8C4',
  outline: '#8F8471',
  accent: '#2F5D50',
  onAccent: '#FFFCF5',
  wash: '#E4EADC',
  flame: '#D9541E',
  flameCore: '#F9C45A',
  danger: '#9E2F24',
  thumb: '#FFFCF5',
  scrim: 'rgba(24, 21, 17, 0.5)',
};

export type Colors = typeof light;
export type Color = keyof Colors;

const dark: Colors = {
  paper: '#181511',
  page: '#231F19',
  ink: '#EEE6D6',
  quiet: '#B0A592',
  rule: '#3A342A',
  outline: '#7F7564',
  accent: '#9CCBB8',
  onAccent: '#13211C',
  wash: '#24302A',
  flame: '#FF9A4D',
  flameCore: '#FFE2A0',
  danger: '#F2A297',
  thumb: '#FFFCF5',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const palettes = { light, dark };

export const useScheme = (): 'light' | 'dark' => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const useColors = (): Colors => palettes[useScheme()];
