import { canFormatInstruction, formatControllerCall } from './formatting';

const splitWords = text => text.toLowerCase().match(/[a-z]+|\d/g) ?? [];

const containsAllWords = (text, heard) => {
  const words = new Set(splitWords(text));
  return splitWords(heard).every(word => words.has(word));
};

/**
 * Returns a correct call in its short written form, unless that form would omit
 * a word of `heard`. Any other call is returned as heard.
 */
export const formatLoggedCall = ({ shift, aircraft, call, heard, reply }) => {
  const { addressee, instructions, wordingErrors } = call;
  const isCorrect =
    reply === 'readback' &&
    addressee.status === 'matched' &&
    wordingErrors.length === 0 &&
    instructions.length > 0 &&
    instructions.every(instruction =>
      canFormatInstruction('controller', instruction),
    );
  if (!isCorrect) {
    return heard;
  }
  const namesFacility = !aircraft.isContacted && /tower/i.test(heard);
  const isCorrection = /negative/i.test(heard);
  const said = instructions.map(instruction => ({
    ...instruction,
    isCorrection,
  }));
  const { written, spoken } = formatControllerCall(shift, aircraft, said, {
    callsignForm: addressee.isAbbreviated ? 'abbreviated' : 'full',
    facility: namesFacility ? 'Tower' : undefined,
  });
  return containsAllWords(`${written} ${spoken}`, heard) ? written : heard;
};
