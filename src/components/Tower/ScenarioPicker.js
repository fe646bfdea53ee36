import { StyleSheet, View } from 'react-native';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flag from 'lucide-react-native/icons/flag';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import TowerControl from 'lucide-react-native/icons/tower-control';
import { EVALUATION_RUBRIC } from '../../atc/tower/rubric';
import { SCENARIOS } from '../../atc/tower/scenarios';
import { Badge } from '../common/Badge';
import { ChoiceField } from '../common/ChoiceField';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { RubricList } from './RubricList';

const GROUPS = [
  { value: 'arrivals', label: 'Arrivals', icon: PlaneLanding },
  { value: 'lesson', label: 'Lessons', icon: Flag },
  { value: 'full', label: 'Full tower', icon: TowerControl },
  { value: 'evaluation', label: 'Evaluation', icon: ClipboardCheck },
];

const getScenarios = group =>
  Object.values(SCENARIOS).filter(scenario => scenario.group === group);

const ScenarioRow = ({ scenario, isSelected, isPassed, onPress }) => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    title={scenario.title}
    hint={scenario.description}
    onPress={onPress}
    trailing={
      <View style={styles.marks}>
        {isPassed && <Badge icon={Check} label="Passed" tone="success" />}
        <Icon
          icon={isSelected ? CircleDot : Circle}
          size={22}
          tone={isSelected ? 'accent' : 'secondary'}
        />
      </View>
    }
  />
);

export const ScenarioPicker = ({ scenarioId, passedLessons, onChange }) => {
  const { group, description } = SCENARIOS[scenarioId];
  const scenarios = getScenarios(group);
  const hasVariants = scenarios.length > 1;

  const handleGroupChange = nextGroup => {
    const ids = getScenarios(nextGroup).map(({ id }) => id);
    onChange(ids.find(id => !passedLessons.includes(id)) ?? ids[0]);
  };

  return (
    <>
      <ChoiceField
        title="Shift"
        hint={hasVariants ? undefined : description}
        choices={GROUPS}
        value={group}
        onChange={handleGroupChange}
      />
      {hasVariants && (
        <ListCard role="radiogroup" aria-label="Scenario">
          {scenarios.map(scenario => (
            <ScenarioRow
              key={scenario.id}
              scenario={scenario}
              isSelected={scenario.id === scenarioId}
              isPassed={passedLessons.includes(scenario.id)}
              onPress={() => onChange(scenario.id)}
            />
          ))}
        </ListCard>
      )}
      {group === 'evaluation' && <RubricList rows={EVALUATION_RUBRIC} />}
    </>
  );
};

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
