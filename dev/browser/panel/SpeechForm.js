import { useEffect, useRef, useState } from 'react';

const NO_BUTTON_MESSAGE =
  'Nothing is listening. Open a drill or a shift, where “Hold to talk” is green.';
const NO_TEXT_MESSAGE =
  'The microphone is not in use here. Type your answer in this box and press Enter.';

export const SpeechForm = ({ typedSpeech }) => {
  const formRef = useRef(null);
  const inputRef = useRef(null);
  // An object, so that a repeated message scrolls into view again.
  const [notice, setNotice] = useState(null);
  const [pendingCount, setPendingCount] = useState(0);

  useEffect(() => {
    typedSpeech.setDraftSource(() => {
      const text = inputRef.current.value.trim();
      setNotice(text ? null : { message: NO_TEXT_MESSAGE });
      return { text, onSent: () => formRef.current.reset() };
    });
  }, [typedSpeech]);

  useEffect(() => {
    if (notice) {
      formRef.current.scrollIntoView({ block: 'nearest' });
    }
  }, [notice]);

  const handleSubmit = async event => {
    event.preventDefault();
    const text = inputRef.current.value.trim();
    formRef.current.reset();
    setNotice(null);
    setPendingCount(count => count + 1);
    if (!(await typedSpeech.transmitText(text))) {
      inputRef.current.value = text;
      setNotice({ message: NO_BUTTON_MESSAGE });
    }
    setPendingCount(count => count - 1);
  };

  return (
    <form ref={formRef} aria-busy={pendingCount > 0} onSubmit={handleSubmit}>
      <label className="wide-only" htmlFor="speech-text">
        What you say
      </label>
      <input
        id="speech-text"
        ref={inputRef}
        aria-label="What you say"
        placeholder="Type what you say, then Enter"
        autoComplete="off"
        spellCheck={false}
        onChange={() => setNotice(null)}
      />
      <p role="status">{notice?.message}</p>
      {!notice && (
        <p className="wide-only">
          In a drill or a shift, Enter holds the talk button and says these
          words for you.
        </p>
      )}
    </form>
  );
};
