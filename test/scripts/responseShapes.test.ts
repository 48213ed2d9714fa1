import {hashResponseShapes} from '../../scripts/lib/responseShapes';

const NAME = {name: {type: 'string'}};

/** Hashes an API whose only response is a list of objects with `properties`. */
function hashClubList(properties: object, required: string[]): number {
  const schema = {type: 'array', items: {$ref: '#/components/schemas/Club'}};
  const responses = {200: {content: {'application/json': {schema}}}};
  return hashResponseShapes({
    paths: {'/clubs': {get: {responses}}},
    components: {schemas: {Club: {type: 'object', properties, required}}},
  });
}

const originalHash = hashClubList(NAME, ['name']);

test('a new optional field keeps the hash', () => {
  const properties = {...NAME, address: {type: 'string'}};

  expect(hashClubList(properties, ['name'])).toBe(originalHash);
});

test('a new required field changes the hash', () => {
  const properties = {...NAME, address: {type: 'string'}};

  expect(hashClubList(properties, ['name', 'address'])).not.toBe(originalHash);
});

test('another type of a required field changes the hash', () => {
  const properties = {name: {type: 'integer'}};

  expect(hashClubList(properties, ['name'])).not.toBe(originalHash);
});
