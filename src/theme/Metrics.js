import { Palette } from './Palette';

export const Metrics = {
  gutter: 16,
  maxContentWidth: 640,
  touchTarget: 44,
  talkButtonHeight: { regular: 72, short: 56 },
  iconStroke: 2.2,
  // Maximum font scale in a layout that cannot scroll.
  fixedLayoutFontScale: 1.3,
  radius: { button: 8, inset: 12, control: 14, panel: 16, card: 18, hero: 20 },
  opacity: { pressed: 0.88, disabled: 0.5 },
  accentShadow: `0 4px 8px ${Palette.accent.glow}`,
};
