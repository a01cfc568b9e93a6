/** Sentence openings. They are brief and concrete, because long open-ended writing can feed rumination. */
export const JOURNAL_PROMPTS: readonly string[] = [
  'Right now I feel',
  'One thing that helped was',
  'Tomorrow I will',
  'The hardest moment was',
  'Someone who was kind to me is',
  'I would tell a friend',
];
