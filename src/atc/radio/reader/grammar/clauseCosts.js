/** The cost of starting a clause. One lost phoneme costs about 5. */
export const CLAUSE_COSTS = {
  // Expected in the situation, so it wins a tie with any other clause.
  favored: 2,
  // Identifies a phrase, so it wins a tie with another phrase's detail.
  head: 5,
  standard: 6,
  // A value with no word to introduce it, which noise resembles more often.
  bareValue: 8,
};
