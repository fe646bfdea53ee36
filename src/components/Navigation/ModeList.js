import { MODE_ORDER } from '../../atc/progress/sessions';
import { MODES } from '../../constants/modes';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

/** Lists the five modes. `getRowProps(mode)` returns extra ListRow props. */
export const ModeList = ({ getRowProps }) => (
  <ListCard>
    {MODE_ORDER.map(mode => (
      <ListRow
        key={mode}
        icon={MODES[mode].icon}
        title={MODES[mode].title}
        hint={MODES[mode].summary}
        {...getRowProps?.(mode)}
      />
    ))}
  </ListCard>
);
