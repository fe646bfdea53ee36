import { useState } from 'react';
import { capitalizeFirst } from '../../../src/utils/format';
import { STORE_OUTCOMES } from '../../localStore';
import { loadSampleHistory } from '../../sampleHistory';
import { SelectField } from './SelectField';

const OUTCOME_LABELS = Object.fromEntries(
  STORE_OUTCOMES.map(outcome => [outcome, capitalizeFirst(outcome)]),
);

export const DataSection = ({ localStore, services, storage }) => {
  const [isBusy, setIsBusy] = useState(false);

  const handleOutcomeChange = outcome => {
    localStore.setOutcome(outcome);
    services.billing.getEntitlement();
  };

  // The app reads its records once, at launch.
  const replaceData = async writeData => {
    setIsBusy(true);
    await services.records.syncRecords();
    await writeData();
    location.reload();
  };

  return (
    <section>
      <h3>Store and data</h3>
      <SelectField
        label="Store outcome"
        options={OUTCOME_LABELS}
        onChange={handleOutcomeChange}
      />
      <div className="panel-field">
        <button
          disabled={isBusy}
          onClick={() => replaceData(() => loadSampleHistory({ storage }))}
        >
          Load sample history
        </button>
        <button
          disabled={isBusy}
          onClick={() => replaceData(() => storage.clear())}
        >
          Fresh install
        </button>
      </div>
    </section>
  );
};
