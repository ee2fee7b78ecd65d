import type {LineType} from '../../rules/records';

/** Bright enough for dark text, and drawn on a dark casing, so the same in both themes. */
export const lineColors: Record<LineType, string> = {
  life: '#69f0ae',
  head: '#40c4ff',
  heart: '#ff8fb1',
  fate: '#ffd740',
  custom: '#d1b3ff',
};

/** What is drawn on a photo. */
export const photoColors = {
  ground: '#000000',
  casing: 'rgba(0, 0, 0, 0.7)',
  plate: 'rgba(16, 16, 16, 0.86)',
  dark: '#101010',
  light: '#ffffff',

  today: '#1565c0',
  highlight: '#ff9800',
};
