export const Palette = {
  accent: {
    base: '#00E592',
    faint: 'rgba(0, 229, 146, 0.12)',
    soft: 'rgba(0, 229, 146, 0.16)',
    strong: 'rgba(0, 229, 146, 0.22)',
    glow: 'rgba(0, 229, 146, 0.25)',
  },
  surface: {
    page: '#131922',
    card: '#182230',
    raised: '#1F2D3D',
    scrim: 'rgba(0, 0, 0, 0.5)',
  },
  line: { border: '#263242', control: '#64748B' },
  text: { primary: '#F8FAFC', secondary: '#94A3B8', inverse: '#0D1117' },
  success: {
    base: '#4ADE80',
    fill: '#14532D',
    tint: '#1E393A',
    border: '#348A5C',
  },
  warning: { base: '#FBBF24', fill: '#422006', tint: '#33352F' },
  danger: {
    base: '#F87171',
    fill: '#450A0A',
    tint: '#332B38',
    border: '#934D54',
  },
  radar: {
    background: '#0D1117',
    grid: '#17382F',
    route: '#28584A',
    label: '#7FB5A0',
    runway: '#46566C',
    taxiway: '#313F52',
    marking: '#CBD5E1',
    // Keyed by the aircraft's display status.
    aircraft: {
      controlled: '#00E592',
      traffic: '#FBBF24',
      conflict: '#F87171',
      ground: '#A8B5C7',
    },
  },
};

/** Foreground and background pairs for a component's `tone` prop. */
export const Tones = {
  primary: { color: Palette.text.primary, fill: Palette.surface.raised },
  secondary: { color: Palette.text.secondary, fill: Palette.surface.raised },
  inverse: { color: Palette.text.inverse, fill: Palette.accent.base },
  accent: { color: Palette.accent.base, fill: Palette.accent.soft },
  success: { color: Palette.success.base, fill: Palette.success.fill },
  warning: { color: Palette.warning.base, fill: Palette.warning.fill },
  danger: { color: Palette.danger.base, fill: Palette.danger.fill },
};
