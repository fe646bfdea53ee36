/** JO 7110.65 2-4-16. Capitals in `pronunciation` mark the stress. */
export const LETTERS = {
  A: { word: 'Alfa', pronunciation: 'AL-fah' },
  B: { word: 'Bravo', pronunciation: 'BRAH-voh' },
  C: { word: 'Charlie', pronunciation: 'CHAR-lee' },
  D: { word: 'Delta', pronunciation: 'DELL-tah' },
  E: { word: 'Echo', pronunciation: 'ECK-oh' },
  F: { word: 'Foxtrot', pronunciation: 'FOKS-trot' },
  G: { word: 'Golf', pronunciation: 'golf' },
  H: { word: 'Hotel', pronunciation: 'hoh-TELL' },
  I: { word: 'India', pronunciation: 'IN-dee-ah' },
  J: { word: 'Juliett', pronunciation: 'JEW-lee-ett' },
  K: { word: 'Kilo', pronunciation: 'KEY-loh' },
  L: { word: 'Lima', pronunciation: 'LEE-mah' },
  M: { word: 'Mike', pronunciation: 'mike' },
  N: { word: 'November', pronunciation: 'no-VEM-ber' },
  O: { word: 'Oscar', pronunciation: 'OSS-cah' },
  P: { word: 'Papa', pronunciation: 'pah-PAH' },
  Q: { word: 'Quebec', pronunciation: 'keh-BECK' },
  R: { word: 'Romeo', pronunciation: 'ROW-me-oh' },
  S: { word: 'Sierra', pronunciation: 'see-AIR-ah' },
  T: { word: 'Tango', pronunciation: 'TANG-go' },
  U: { word: 'Uniform', pronunciation: 'YOU-nee-form' },
  V: { word: 'Victor', pronunciation: 'VIK-tah' },
  W: { word: 'Whiskey', pronunciation: 'WISS-key' },
  X: { word: 'X-ray', pronunciation: 'ECKS-ray' },
  Y: { word: 'Yankee', pronunciation: 'YANG-key' },
  Z: { word: 'Zulu', pronunciation: 'ZOO-loo' },
};

/** JO 7110.65 2-4-16, indexed by digit value. */
export const DIGITS = [
  { word: 'zero', pronunciation: 'ZE-RO' },
  { word: 'one', pronunciation: 'WUN' },
  { word: 'two', pronunciation: 'TOO' },
  { word: 'three', pronunciation: 'TREE' },
  { word: 'four', pronunciation: 'FOW-ER' },
  { word: 'five', pronunciation: 'FIFE' },
  { word: 'six', pronunciation: 'SIX' },
  { word: 'seven', pronunciation: 'SEV-EN' },
  { word: 'eight', pronunciation: 'AIT' },
  { word: 'niner', pronunciation: 'NIN-ER' },
];

/** Returns the LETTERS or DIGITS entry of an uppercase letter or a digit. */
export const getCharacterEntry = character =>
  LETTERS[character] ?? DIGITS[character];

/** Converts '2CP' to 'two Charlie Papa'. */
export const spellCharacters = characters =>
  [...String(characters)]
    .map(character => getCharacterEntry(character).word)
    .join(' ');
