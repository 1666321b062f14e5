import type { Scheme } from './colors';

type ChartColors = { ranks: readonly string[]; untagged: string };

/** Slates and soft blues. Neighbours differ in lightness, so that they can be told apart without hue. */
export const CHART_COLORS: Record<Scheme, ChartColors> = {
  light: {
    ranks: ['#2D3748', '#5B84B8', '#A5BFDF', '#52627A', '#7FB0CC', '#34547F', '#8E9DB5'],
    untagged: '#C3C9D0',
  },
  dark: {
    ranks: ['#E2E8F0', '#6F9AD1', '#44608A', '#A9B8CE', '#5690B0', '#B5D2F2', '#6B7A93'],
    untagged: '#4E555F',
  },
};
