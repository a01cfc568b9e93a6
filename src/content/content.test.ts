import Joi from 'joi';
import { URGE_TYPE_IDS } from '../domain/records';
import badges from './badges.json';
import documents from './documents.json';
import exercises from './exercises.json';
import helplines from './helplines.json';
import milestones from './milestones.json';
import patterns from './patterns.json';
import { SESSIONS } from './sessions';
import statements from './statements.json';
import urgeTypes from './urgeTypes.json';

const text = Joi.string().trim();
const texts = Joi.array().items(text).min(1);
const positiveInteger = Joi.number().integer().min(1);
const phoneNumber = Joi.string().pattern(/^\d[\d -]*\d$/);
const country = Joi.valid('US', 'UK', 'CA', 'AU', 'OTHER');

function createListSchema(fields: Joi.SchemaMap): Joi.ArraySchema {
  return Joi.array().items(Joi.object(fields)).min(1);
}

const stepFields = {
  title: text,
  body: Joi.array()
    .items(text, { list: texts }, { quote: text }, { profileField: 'reason' })
    .min(1),
  timerSeconds: positiveInteger.optional(),
  links: Joi.array()
    .items(
      { label: text, screen: text },
      { label: text, exerciseId: Joi.valid(...Object.keys(exercises)) },
      {
        label: text,
        collection: Joi.valid('journalEntries', 'incidentEntries', 'triggers'),
      },
    )
    .unique('label')
    .optional(),
};

const CONTENT: Record<string, { data: unknown; schema: Joi.Schema }> = {
  urgeTypes: {
    data: urgeTypes,
    schema: createListSchema({
      id: Joi.valid(...URGE_TYPE_IDS),
      label: text,
      nextStep: text,
      detail: text,
    })
      .length(7)
      .unique('id'),
  },
  exercises: {
    data: exercises,
    schema: Joi.object()
      .length(4)
      .pattern(text, {
        title: text,
        summary: text,
        instruction: text,
        caution: text,
        roundName: text,
        roundCount: positiveInteger,
        phases: createListSchema({
          seconds: positiveInteger,
          endSize: Joi.number().min(0).max(1),
          labels: texts,
          hints: texts,
        }),
      }),
  },
  milestones: {
    data: milestones,
    schema: createListSchema({
      days: Joi.valid(1, 3, 7, 14, 30, 60, 90, 180, 365),
      title: text,
      note: text,
    })
      .length(9)
      .sort({ by: 'days' })
      .unique('days'),
  },
  patterns: {
    data: patterns,
    schema: createListSchema({
      id: text,
      title: text,
      summary: text,
      description: text,
      examples: texts.length(3),
      feelings: text,
      suggestions: texts,
    })
      .length(10)
      .unique('id'),
  },
  statements: {
    data: statements,
    schema: createListSchema({
      id: positiveInteger.max(10),
      text: text.pattern(/^I /),
    })
      .length(10)
      .unique('id'),
  },
  sessions: {
    data: SESSIONS,
    schema: createListSchema({
      id: positiveInteger.max(12),
      title: text,
      summary: text,
      minutes: Joi.valid(3, 4, 5),
      takeaway: text,
      steps: createListSchema(stepFields).min(4).max(7),
    })
      .length(12)
      .sort({ by: 'id' })
      .unique('id'),
  },
  helplines: {
    data: helplines,
    schema: Joi.object({
      emergencyNumbers: Joi.object().length(4).pattern(country, phoneNumber),
      helplines: createListSchema({
        country,
        name: text,
        audience: text,
        dial: phoneNumber.allow(null),
        text: Joi.object({
          number: phoneNumber,
          keyword: text.allow(null),
        }).allow(null),
        hours: text,
        cost: text,
      }),
      directories: createListSchema({
        country,
        name: text,
        url: Joi.string().uri({ scheme: 'https' }),
        audience: text,
      }),
    }),
  },
  badges: {
    data: badges,
    schema: createListSchema({
      id: text,
      title: text,
      description: text,
      metric: text,
      target: positiveInteger,
    }).unique('id'),
  },
  documents: {
    data: documents,
    schema: Joi.object()
      .length(3)
      .pattern(text, {
        title: text,
        summary: text,
        sections: createListSchema({ heading: text, body: text }),
      }),
  },
};

/** A coarse guard for the rules in docs/content.md. It does not replace reading the text. */
const PROHIBITED_WORDING =
  /narcissis|rewir|detox|clinically|stages of|(?:win|get|bring) (?:them|your ex) back|\byou(?: will|'ll) (?:feel|heal|recover|get over|be fine)|\b(?:he|she|him|his|her|husband|wife|boyfriend|girlfriend)\b/gi;

/** An unhurried pace, for a reader who is upset. */
const WORDS_PER_MINUTE = 130;

function getStrings(value: unknown): string[] {
  if (typeof value === 'object' && value !== null) {
    return Object.values(value).flatMap(getStrings);
  }
  return typeof value === 'string' ? [value] : [];
}

function countWords(value: unknown): number {
  return getStrings(value).join(' ').split(' ').length;
}

describe.each(Object.entries(CONTENT))('%s.json', (_name, { data, schema }) => {
  it('matches its schema', () => {
    const { error } = schema.validate(data, {
      presence: 'required',
      convert: false,
      abortEarly: false,
    });

    expect(error?.message).toBeUndefined();
  });

  it('contains no prohibited wording', () => {
    expect(getStrings(data).join('\n').match(PROHIBITED_WORDING)).toBeNull();
  });
});

describe.each(patterns)('pattern $id', pattern => {
  it('has 150 to 250 words', () => {
    const { description, examples, feelings, suggestions } = pattern;

    const wordCount = countWords([
      description,
      examples,
      feelings,
      suggestions,
    ]);

    expect(wordCount).toBeGreaterThanOrEqual(150);
    expect(wordCount).toBeLessThanOrEqual(250);
  });
});

describe.each(SESSIONS)('session $id', ({ minutes, steps }) => {
  it('states its length to within a minute', () => {
    const readingMinutes = countWords(steps) / WORDS_PER_MINUTE;
    const timerMinutes =
      steps.reduce((sum, step) => sum + (step.timerSeconds ?? 0), 0) / 60;

    expect(Math.abs(readingMinutes + timerMinutes - minutes)).toBeLessThan(1);
  });

  it('has a link or a timer', () => {
    expect(steps.some(step => step.links ?? step.timerSeconds)).toBe(true);
  });
});
