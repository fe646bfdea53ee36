import { Badge } from '../common/Badge';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

const PointsBadge = ({ points, earned }) =>
  earned === undefined ? (
    <Badge label={`${points} pts`} tone="primary" />
  ) : (
    <Badge
      label={`${earned}/${points}`}
      description={`${earned} of ${points} points`}
      tone={earned === points ? 'success' : 'warning'}
    />
  );

/** The evaluation's rubric; a row with `earned` shows the points earned. */
export const RubricList = ({ rows }) => (
  <Section compact title="Rubric" detail="Unofficial, out of 100">
    <ListCard>
      {rows.map(({ id, title, description, points, earned }) => (
        <ListRow
          key={id}
          title={title}
          hint={description}
          trailing={<PointsBadge points={points} earned={earned} />}
        />
      ))}
    </ListCard>
  </Section>
);
