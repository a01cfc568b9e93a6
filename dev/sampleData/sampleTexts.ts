export const JOURNAL_BODIES = [
  "First Saturday I didn't check my phone the moment I woke up. Went to the market and bought the good bread.",
  'Slept badly. Kept writing the same message in my head. Put the phone in the kitchen and read instead.',
  'Dinner with my sister at the café by the river. I laughed properly, twice. 🙂',
  'Heard our song in the supermarket and had to stand by the cereal for a minute. Then I finished the shopping.',
  'Moved the furniture around. It feels like my room again.',
];

export const INCIDENTS = [
  {
    title: 'My birthday dinner',
    body: 'Arrived two hours late, then told everyone I had given the wrong time. I apologized. I had given the right time.',
  },
  {
    title: 'The week of silence',
    body: 'I went out with friends and got no reply for six days.',
  },
  {
    title: 'The job interview',
    body: 'Started an argument the night before and kept it going until 3 a.m.',
  },
];

export const TRIGGERS = [
  { trigger: 'Our song comes on', plan: 'Skip it and text a friend' },
  {
    trigger: "I can't sleep after midnight",
    plan: 'Leave the phone in the kitchen and count ten breaths',
  },
  {
    trigger: 'Sunday evenings',
    plan: 'Cook something slow and call my sister',
  },
];

export const MESSAGE_BODIES = [
  'I got the job. You were the first person I wanted to tell, so I told my sister instead.',
  "I'm still angry about how it ended.",
  'I walked past our café today and nearly called you.',
];

export const NIGHT_NOTES = [
  'Saw their car outside the market and kept walking.',
  'Hard morning, but I cooked a real dinner.',
  '',
  'Quiet day. Early night.',
];

export const SAFETY_PLAN = {
  contacts: ['My sister, 555-0100', 'Neighbor at number 12'],
  places: ["My sister's apartment", 'The library on King Street'],
  items: ['Passport and bank card', 'Medication, keys, charger'],
  codeWord: 'Marmalade',
  steps:
    "Don't open the door. Text the code word to my sister. Leave by the back stairs.",
};
