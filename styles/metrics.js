import { applyOpacity, colors } from './colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radius = { tag: 6, tile: 12, card: 16, input: 16, sheet: 24, pill: 999 };

export const sizes = { control: 56, touchTarget: 44, icon: 20 };

/** Animation durations in milliseconds. */
export const motion = { fade: 150, push: 250, spring: 300 };

export const shadows = {
  glow: { boxShadow: `0 4px 18px ${applyOpacity(colors.glow, 0.35)}` },
  softGlow: { boxShadow: `0 0 18px ${applyOpacity(colors.glow, 0.22)}` },
  floating: { boxShadow: `0 6px 20px ${applyOpacity(colors.black, 0.4)}` },
};
