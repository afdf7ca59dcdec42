import fc from 'fast-check';
import { z } from 'zod';

/** `serializeInput` replaces this value, since `JSON.stringify` cannot nest so deeply. */
const DEEP_ARRAY_MARKER = '<deep array>';

const EDGE_STRINGS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '\u202e', '\r\n', '%', '%00', '\\', '"', "'", '*', '؟', 'ـ'],
  ...['__proto__', 'constructor', 'null', 'NaN', '-1', '1e999', '٢٠١٩', '9'.repeat(40)],
  ...['F-150', 'NEAR(a b) OR "', '<b>&', '=1+1', '🚗', 'لاند كروزر تحت ١٠٠ ألف', 'camry under 80k'],
];
const EDGE_NUMBERS = [0, 1, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324];

const anyString = fc.oneof(fc.constantFrom(...EDGE_STRINGS), fc.string({ unit: 'grapheme' }));

const anyValue = fc.oneof(
  anyString,
  fc.constantFrom(...EDGE_NUMBERS),
  fc.constantFrom(null, true, [], {}, { toString: 1 }, 'x'.repeat(5000), DEEP_ARRAY_MARKER),
  fc.jsonValue({ maxDepth: 2 }),
);

export const serializeInput = (value, nestingDepth) =>
  JSON.stringify(value).replace(
    JSON.stringify(DEEP_ARRAY_MARKER),
    '['.repeat(nestingDepth) + ']'.repeat(nestingDepth),
  );

const preferFirst = (first, second, weight) => fc.oneof({ arbitrary: first, weight }, second);

/**
 * Generates input in the shape of a zod schema. `getExamples(fieldName)` may return real values,
 * which are preferred. With `isCorrupted`, any part may be replaced by a value of any type.
 */
export function createInputArbitrary(zodSchema, getExamples, isCorrupted) {
  function createField(schema, name) {
    const examples = (getExamples(name) ?? []).filter(example => isOfType(example, schema));
    const generated = createShape(schema, name);
    const valid = examples.length
      ? preferFirst(fc.constantFrom(...examples), generated, 8)
      : generated;
    return isCorrupted ? preferFirst(valid, anyValue, 4) : valid;
  }

  function createObject({ properties = {}, required = [] }) {
    const optionalCount = Object.keys(properties).length - required.length;
    const fields = Object.entries(properties).map(([name, schema]) => {
      const field = createField(schema, name);
      // About three optional fields are present, so that a large object is often valid as a whole.
      const absentWeight = Math.ceil(optionalCount / 4);
      return [
        name,
        required.includes(name) ? field : preferFirst(fc.constant(undefined), field, absentWeight),
      ];
    });
    return fc.record(Object.fromEntries(fields));
  }

  function createShape(schema, name) {
    const alternatives = schema.anyOf ?? schema.oneOf;
    if (alternatives)
      return fc.oneof(...alternatives.map(alternative => createField(alternative, name)));
    if ('const' in schema) return fc.constant(schema.const);
    if (schema.enum) return fc.constantFrom(...schema.enum);

    const { minimum: min = -1e9, maximum: max = 1e9 } = schema;
    switch (schema.type) {
      case 'object':
        return createObject(schema);
      case 'array':
        return fc.array(createField(schema.items ?? {}, name), { maxLength: 3 });
      case 'string':
        return anyString;
      case 'integer':
        return fc.oneof(fc.constantFrom(min, max), fc.integer({ min, max }));
      case 'number':
        return fc.oneof(fc.constantFrom(min, max), fc.double({ min, max, noNaN: true }));
      case 'boolean':
        return fc.boolean();
      case 'null':
        return fc.constant(null);
      default:
        return anyValue;
    }
  }

  return createShape(z.toJSONSchema(zodSchema, { io: 'input', unrepresentable: 'any' }), '');
}

function isOfType(example, schema) {
  if (schema.enum || 'const' in schema) return false;
  return typeof example === (schema.type === 'integer' ? 'number' : schema.type);
}
