import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { DataSection } from './DataSection';
import { SelectField } from './SelectField';
import { SpeechForm } from './SpeechForm';
import { SpeechSourceField } from './SpeechSourceField';
import './panel.css';

const PHONE_FIELDS = {
  permission: {
    label: 'Microphone permission',
    options: { denied: 'Not asked yet', granted: 'Granted', blocked: 'Denied' },
  },
  modelStatus: {
    label: 'On-device recognition',
    options: {
      ready: 'Available',
      downloadable: 'Needs a download',
      unsupported: 'Unavailable',
    },
  },
  storageStatus: {
    label: 'Storage',
    options: { working: 'Working', full: 'Full', unreadable: 'Unreadable' },
  },
  drillStatus: {
    label: 'Drills',
    options: { working: 'Working', crashing: 'Crashing' },
  },
  simulatorSpeed: {
    label: 'Simulator speed',
    options: { 1: '1×', 2: '2×', 5: '5×', 10: '10×', 30: '30×' },
  },
};

/** Controls for the stand-ins. `ref` receives { expand }. */
export const TestPanel = ({ ref, settings, typedSpeech, ...dataProps }) => {
  const values = useSyncExternalStore(settings.subscribe, settings.getValues);
  const [isExpanded, setIsExpanded] = useState(false);
  const controlsRef = useRef(null);

  useImperativeHandle(ref, () => ({
    expand: () => {
      setIsExpanded(true);
      controlsRef.current.querySelector('[name="permission"]').focus();
    },
  }));

  useEffect(() => {
    if (isExpanded) {
      controlsRef.current.scrollIntoView({ block: 'nearest' });
    }
  }, [isExpanded]);

  return (
    <>
      <div className="wide-only">
        <h2>Test panel</h2>
        <p>Stands in for the phone. It is not part of the app.</p>
      </div>
      <div className="panel-bar">
        <SpeechForm typedSpeech={typedSpeech} />
        <button
          className="panel-toggle"
          aria-expanded={isExpanded}
          onClick={() => setIsExpanded(!isExpanded)}
        >
          Test panel
        </button>
      </div>
      <div
        ref={controlsRef}
        className={`panel-controls ${isExpanded ? '' : 'folded'}`}
      >
        <section>
          <SpeechSourceField values={values} onChange={settings.updateValues} />
        </section>
        <section>
          <h3>Phone</h3>
          {Object.entries(PHONE_FIELDS).map(([name, field]) => (
            <SelectField
              key={name}
              name={name}
              value={values[name]}
              onChange={value => settings.updateValues({ [name]: value })}
              {...field}
            />
          ))}
        </section>
        <DataSection {...dataProps} />
      </div>
    </>
  );
};
