import { useServices } from '../../context/ServicesContext';
import { useRecordValue } from '../../context/useRecordValue';
import { Banner } from '../common/Banner';

const NOTICES = {
  write_failed: {
    title: 'Couldn’t save',
    message: 'Free some storage before you close Niner.',
  },
  read_failed: {
    title: 'Couldn’t read saved data',
    message: 'Nothing is erased. Try again before you close Niner.',
  },
  newer_version: {
    title: 'Update Niner to see all your data',
    message: 'A newer version saved some of it. Nothing has been erased.',
  },
  data_repaired: {
    title: 'Saved data was damaged',
    message: 'Niner set the damaged part aside and kept the rest.',
  },
};

export const StorageBanner = ({ style }) => {
  const { records } = useServices();
  const error = useRecordValue(records.getStorageError);
  if (!error) {
    return null;
  }
  const retryAction = { label: 'Try again', onPress: records.syncRecords };
  const actions = {
    write_failed: retryAction,
    read_failed: retryAction,
    data_repaired: { label: 'Dismiss', onPress: records.dismissRepairNotice },
  };
  return <Banner {...NOTICES[error]} action={actions[error]} style={style} />;
};
