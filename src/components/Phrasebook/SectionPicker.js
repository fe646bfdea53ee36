import {
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import Lock from 'lucide-react-native/icons/lock';
import { Metrics } from '../../theme/Metrics';
import { ChoiceGroup } from '../common/ChoiceGroup';

/** One scrolling row of chips on a phone; on a tablet they wrap. */
export const SectionPicker = ({ sections, sectionId, onChange }) => {
  const isTablet = useWindowDimensions().width >= Metrics.maxContentWidth;
  const chips = (
    <View style={styles.chips}>
      <ChoiceGroup
        label="Section"
        choices={sections.map(({ id, title, isLocked }) => ({
          value: id,
          label: title,
          icon: isLocked ? Lock : undefined,
        }))}
        value={sectionId}
        onChange={onChange}
      />
    </View>
  );
  return isTablet ? (
    chips
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: {
    paddingHorizontal: Metrics.gutter,
    paddingTop: 10,
    paddingBottom: 8,
  },
});
