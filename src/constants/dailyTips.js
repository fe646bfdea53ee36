export const DAILY_TIPS = [
  'Say “niner” for 9, so that nobody hears “five”.',
  'Start with the callsign, so that the right pilot listens.',
  'Direction is where the traffic is going, not where it is.',
  'Say numbers digit by digit: “two seven”, never “twenty-seven”.',
  'Always read back “hold short”, with its runway.',
  'Made a slip? Say “correction”, then the right words.',
  '“Roger” means “I heard you”. It never means “yes”.',
];
