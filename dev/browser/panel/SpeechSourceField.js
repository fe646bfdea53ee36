import { useEffect, useState } from 'react';
import {
  getLanguagePackStatus,
  installLanguagePack,
} from '../libraries/browserRecognition';
import { SelectField } from './SelectField';

const SPEECH_SOURCES = { microphone: 'My microphone', typed: 'The text box' };

/** Offers the browser's on-device recognizer, or its language pack. */
export const SpeechSourceField = ({ values, onChange }) => {
  const { languagePack, speechSource } = values;
  const [hasInstallFailed, setHasInstallFailed] = useState(false);

  useEffect(() => {
    getLanguagePackStatus().then(status => onChange({ languagePack: status }));
  }, [onChange]);

  const handleInstall = async () => {
    onChange({ languagePack: 'downloading' });
    const isInstalled = await installLanguagePack().catch(() => false);
    setHasInstallFailed(!isInstalled);
    onChange({ languagePack: isInstalled ? 'available' : 'downloadable' });
  };

  if (languagePack === 'available') {
    return (
      <SelectField
        label="Talk button hears"
        options={SPEECH_SOURCES}
        value={speechSource}
        onChange={value => onChange({ speechSource: value })}
      />
    );
  }
  if (languagePack === 'unavailable') {
    return (
      <p>This browser has no on-device recogniser, so answers are typed.</p>
    );
  }
  const isInstalling = languagePack === 'downloading';
  return (
    <>
      <button disabled={isInstalling} onClick={handleInstall}>
        {isInstalling
          ? 'Installing…'
          : 'Install the language pack to use your voice'}
      </button>
      {hasInstallFailed && (
        <p role="status">The browser could not install it. Type instead.</p>
      )}
    </>
  );
};
