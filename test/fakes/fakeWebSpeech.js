/**
 * A Playwright init script that replaces the Web Speech API, which has no
 * microphone or voice in headless Chromium. `window.speechLog` records its use.
 */
export const installFakeWebSpeech = ({ transcript, canProcessLocally }) => {
  const speechLog = { recognitions: [], voiceNames: [] };
  let languagePackStatus = 'downloadable';

  class SpeechRecognition {
    static async available() {
      return languagePackStatus;
    }

    static async install() {
      languagePackStatus = 'available';
      return true;
    }

    start() {
      speechLog.recognitions.push({ processLocally: this.processLocally });
      this.onaudiostart();
    }

    stop() {
      this.onresult({ results: [[{ transcript }]] });
      this.onend();
    }

    abort() {}
  }
  if (canProcessLocally) {
    SpeechRecognition.prototype.processLocally = false;
  }

  Object.assign(window, {
    speechLog,
    SpeechRecognition,
    SpeechRecognitionPhrase: class {},
    SpeechSynthesisUtterance: class {},
  });
  Object.assign(speechSynthesis, {
    getVoices: () => [
      { voiceURI: 'a', name: 'Remote', lang: 'en-US', localService: false },
      { voiceURI: 'b', name: 'Local', lang: 'en-US', localService: true },
    ],
    speak: utterance => {
      speechLog.voiceNames.push(utterance.voice.name);
      utterance.onend();
    },
  });
};
