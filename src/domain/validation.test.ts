import Joi from 'joi';
import { createTextSchema, getFieldErrors } from './validation';

const schema = Joi.object({ title: createTextSchema(3, 'Add a title.') });

describe('createTextSchema', () => {
  it.each([
    'abc',
    '  abc\n',
    '🙂🙂🙂',
    'e\u0301e\u0301e\u0301',
    'שלם',
    '<b>',
    '{#}',
  ])('accepts "%s" as three characters', title => {
    expect(getFieldErrors(schema, { title })).toEqual({});
  });

  it.each(['', ' \n\t', '\u00a0', '\u200b'])('treats %j as empty', title => {
    expect(getFieldErrors(schema, { title })).toEqual({
      title: 'Add a title.',
    });
  });

  it('names the excess and the limit', () => {
    expect(getFieldErrors(schema, { title: 'abcd' })).toEqual({
      title: 'That is 1 character over the limit of 3.',
    });
  });

  it('returns a message with punctuation unescaped', () => {
    const punctuatedSchema = Joi.object({
      title: createTextSchema(3, "Don't skip <this>, please."),
    });

    expect(getFieldErrors(punctuatedSchema, { title: '' })).toEqual({
      title: "Don't skip <this>, please.",
    });
  });
});
