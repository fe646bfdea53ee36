import { useServices } from '../../context/ServicesContext';
import { useRecordValue } from '../../context/useRecordValue';
import { Banner } from '../common/Banner';

const NOTICES = {
  write_failed: {
    title: 'Couldn’t save your progress',
    message: 'Your phone may be full. Free some space before you close Niner.',
  },
  read_failed: {
    title: 'Couldn’t read some saved data',
    message: 'Nothing has been erased. New results join it once it opens.',
  },
  newer_version: {
    title: 'Update Niner to see all your data',
    message: 'A newer version saved some of it. Nothing has been erased.',
  },
  data_repaired: {
    title: 'Some saved data was damaged',
    message: 'Niner set that part aside and kept the rest.',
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
