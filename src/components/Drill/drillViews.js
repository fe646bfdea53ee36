import { PhrasePrompt } from '../Phrase/PhrasePrompt';
import { AlphabetPrompt } from './AlphabetPrompt';
import { AnswerCard } from './AnswerCard';
import { AnswerComparison } from './AnswerComparison';
import { CallsignPrompt } from './CallsignPrompt';
import { LabelTiles, TokenTiles, ValueTiles } from './ElementTiles';
import { MatchedTemplate } from './MatchedTemplate';
import { TrafficPrompt } from './TrafficPrompt';

const CallsignDetail = props => (
  <>
    <TokenTiles elements={props.grade.elements} />
    <AnswerComparison {...props} />
  </>
);

const TrafficDetail = props => {
  // The six values of a full call would leave the scope too little height.
  const showsValues = !props.isDense && props.item.callForm === 'short';
  const Tiles = showsValues ? ValueTiles : LabelTiles;
  return (
    <>
      <Tiles elements={props.grade.elements} />
      <AnswerComparison {...props} expectedLabel="In full" isDense />
    </>
  );
};

const PhraseDetail = props => (
  <>
    <MatchedTemplate call={props.item.call} />
    <LabelTiles elements={props.grade.elements} />
    <AnswerComparison {...props} />
  </>
);

/**
 * The components of each drill. `Prompt` poses the item, `Answer` shows the
 * model answer unless the prompt does, and `Detail` fills the result card.
 */
export const DRILL_VIEWS = {
  alphabet: { Prompt: AlphabetPrompt, Answer: null, Detail: AnswerComparison },
  callsign: {
    Prompt: CallsignPrompt,
    Answer: AnswerCard,
    Detail: CallsignDetail,
  },
  traffic: {
    Prompt: TrafficPrompt,
    Answer: AnswerCard,
    Detail: TrafficDetail,
  },
  phrase: {
    Prompt: PhrasePrompt,
    Answer: AnswerCard,
    Detail: PhraseDetail,
  },
};
