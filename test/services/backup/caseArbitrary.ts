import fc from 'fast-check';
import { z } from 'zod';
import { caseDataSchema } from '../../../src/types/caseData';

const timestampArbitrary = fc.integer({ min: 0, max: 4e12 }).map((time) => new Date(time).toISOString());

function createStringArbitrary({ format, pattern }) {
  if (format === 'date-time') return timestampArbitrary;
  if (format === 'date') return timestampArbitrary.map((timestamp) => timestamp.slice(0, 10));
  return pattern ? fc.stringMatching(new RegExp(pattern)) : fc.string({ unit: 'binary' });
}

function createArbitrary(schema) {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map(createArbitrary));
  if (Array.isArray(schema.type))
    return fc.oneof(...schema.type.map((type) => createArbitrary({ ...schema, type })));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.prefixItems) return fc.tuple(...schema.prefixItems.map(createArbitrary));
  switch (schema.type) {
    case 'object': {
      if (!schema.properties)
        return fc.record({ key: createArbitrary(schema.additionalProperties) }, { noNullPrototype: true });
      const fields = Object.entries(schema.properties).map(([name, field]) => [name, createArbitrary(field)]);
      return fc.record(Object.fromEntries(fields), { noNullPrototype: true });
    }
    case 'array':
      return fc.array(createArbitrary(schema.items), { maxLength: 4 });
    case 'string':
      return createStringArbitrary(schema);
    case 'number':
    case 'integer':
      return fc.integer({ min: 1, max: Math.min(schema.maximum ?? Infinity, 9999) });
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      throw new Error(`No arbitrary for schema ${JSON.stringify(schema)}.`);
  }
}

/** Derived from the schema, so that a new field or collection is generated without being added here. */
export const caseArbitrary = createArbitrary(z.toJSONSchema(caseDataSchema));
