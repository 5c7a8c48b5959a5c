import { createPersistOptions, deserializeCache } from './offline-cache';
import openApi from '../../server/openapi.json';
// Written by the app at commit 0715ad3. Never edit it.
import releasedCache from '../../tests/support/released-cache.json';

const SCHEMA_NAME_BY_QUERY = {
  account: 'Account',
  home: 'Home',
  'orders detail': 'OrderDetail',
  'orders list': 'Page_OrderView_',
  'trips detail': 'TripDetail',
  'trips list': 'Page_TripView_',
};

const upgradeCache = () => deserializeCache(JSON.stringify(releasedCache));
const createReference = (name) => ({ $ref: `#/components/schemas/${name}` });

/** Of a union's members, the one that lacks the fewest fields counts. */
function listMissingFields(value, schema, name = '') {
  if (typeof value !== 'object' || value === null) return [];
  if (schema.$ref) {
    const referencedName = schema.$ref.split('/').at(-1);
    return listMissingFields(value, openApi.components.schemas[referencedName], referencedName);
  }
  const members = (schema.anyOf ?? schema.oneOf)?.filter((member) => member.type !== 'null');
  if (members) {
    return members
      .map((member) => listMissingFields(value, member))
      .sort((left, right) => left.length - right.length)[0];
  }
  if (Array.isArray(value)) return value.flatMap((item) => listMissingFields(item, schema.items));
  return (schema.required ?? []).flatMap((field) =>
    field in value ? listMissingFields(value[field], schema.properties[field]) : `${name}.${field}`,
  );
}

test("the released app's cache gains every field that today's responses have", () => {
  const missingFields = upgradeCache().clientState.queries.flatMap(({ queryKey, state: { data } }) => {
    const schema = createReference(SCHEMA_NAME_BY_QUERY[queryKey.slice(0, 2).join(' ')]);
    return (data.pages ?? [data]).flatMap((response) => listMissingFields(response, schema));
  });

  expect([...new Set(missingFields)]).toEqual([]);
});

test("the released app's cache is restored for its user, whatever the app's version", () => {
  const [, email] = releasedCache.buster.split(' ');

  expect(upgradeCache().buster).toBe(createPersistOptions(email, () => true).buster);
});

test("the released app's cache is discarded for another user", () => {
  expect(upgradeCache().buster).not.toBe(createPersistOptions('li.na@company.example', () => true).buster);
});
