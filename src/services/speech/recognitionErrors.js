// Native error numbers by meaning. Both platforms format the message of an
// error as "<number>/<description>".
const ERROR_NUMBERS = {
  no_speech: { android: [6, 7], ios: [203, 1110] },
  interrupted: { android: [5], ios: [301] },
  recognizer_busy: { android: [8, 10, 11], ios: [1100, 1101, 1107] },
  model_missing: { android: [13], ios: [102] },
  unsupported: { android: [12], ios: [201] },
  permission_denied: { android: [9], ios: [1700] },
};

/** Maps an onSpeechError `error`, or a rejection of start(), to an error code. */
export const classifyRecognitionError = (error, platformName) => {
  const number = parseInt(error?.message, 10);
  return (
    Object.keys(ERROR_NUMBERS).find(code =>
      ERROR_NUMBERS[code][platformName].includes(number),
    ) ?? 'recognition_failed'
  );
};
