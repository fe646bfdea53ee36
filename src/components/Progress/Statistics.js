import { MODE_ORDER, RECENT_SESSION_COUNT } from '../../atc/progress/sessions';
import { Section } from '../common/Section';
import { LetterGrid } from './LetterGrid';
import { ModeCard } from './ModeCard';
import { OverviewCard } from './OverviewCard';

export const Statistics = ({ progress, now, onModePress }) => (
  <>
    <OverviewCard progress={progress} now={now} />
    <Section title="Letters" detail="Alphabet drill">
      <LetterGrid letterStats={progress.letterStats} />
    </Section>
    <Section
      title={`Last ${RECENT_SESSION_COUNT} sessions`}
      detail="Hollow dots are Learn"
    >
      {MODE_ORDER.map(mode => (
        <ModeCard
          key={mode}
          mode={mode}
          progress={progress}
          onPress={() => onModePress(mode)}
        />
      ))}
    </Section>
  </>
);
