import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { Button } from '../common/Button';

/** Offered in Practice when the trainee cannot talk. */
export const SwitchToLearnButton = props => (
  <Button
    variant="outline"
    icon={GraduationCap}
    label="Use Learn instead"
    {...props}
  />
);
