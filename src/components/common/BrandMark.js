import TowerControl from 'lucide-react-native/icons/tower-control';
import { IconWell } from './IconWell';

export const BrandMark = ({ size }) => (
  <IconWell icon={TowerControl} size={size} />
);
