/** `name` is the taught word; `aliases` are other accepted spoken forms. */
export const AIRCRAFT_TYPES = {
  C172: { name: 'Cessna', aliases: ['Skyhawk'] },
  PA28: { name: 'Piper', aliases: ['Cherokee', 'Warrior', 'Archer'] },
  BE35: { name: 'Bonanza', aliases: ['Beech', 'Beechcraft'] },
  SR22: { name: 'Cirrus', aliases: [] },
  M20: { name: 'Mooney', aliases: ['Ovation', 'Acclaim'] },
};

export const AIRCRAFT_TYPE_CODES = Object.keys(AIRCRAFT_TYPES);
