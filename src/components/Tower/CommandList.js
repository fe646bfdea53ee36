import { createPhraseArticle } from '../../atc/phrasebook/phraseArticle';
import { formatCall } from '../../atc/radio/formatCall';
import { TOPICS } from '../../atc/radio/phrases';
import { getCommandIds } from '../../atc/tower/commands';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { ListenButton } from '../Radio/ListenButton';

const findTopic = phrase =>
  Object.values(TOPICS).find(topic => phrase in topic.phrases);

const CommandRow = ({ phrase }) => {
  const { title, examples } = createPhraseArticle(phrase);
  // Some examples name Niner Ground, and the trainee is always the tower.
  const { written, spoken } = formatCall({
    ...examples[0].call,
    facility: undefined,
    callsignForm: 'abbreviated',
  });
  return (
    <ListRow
      title={title}
      hint={written}
      trailing={
        <ListenButton compact spoken={spoken} label={`Listen to ${title}`} />
      }
    />
  );
};

/** An example of each instruction that the scenario's pilots obey, by topic. */
export const CommandList = ({ scenarioId }) => {
  const phrases = getCommandIds(scenarioId);
  return [...new Set(phrases.map(findTopic))].map(topic => (
    <Section key={topic.title} compact title={topic.title}>
      <ListCard>
        {phrases
          .filter(phrase => phrase in topic.phrases)
          .map(phrase => (
            <CommandRow key={phrase} phrase={phrase} />
          ))}
      </ListCard>
    </Section>
  ));
};
