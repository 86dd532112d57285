import fc from 'fast-check';
import { createRxDatabase, randomToken } from 'rxdb';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { expect, it, onTestFinished } from 'vitest';

import { createNodeSqlite } from '../../../test/fakes/nodeSqlite';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { createSqliteStorage } from './sqliteStorage';

const SCHEMA = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    id: { type: 'string', maxLength: 10 },
    label: { type: ['string', 'null'] },
    amount: { type: 'number' },
    tags: { type: 'array' },
  },
};

async function createStorage() {
  const sqlite = createNodeSqlite(createTemporaryDirectory());
  const connection = await sqlite.openFile('test.db', 'ab'.repeat(32));
  onTestFinished(() => connection.close());
  return createSqliteStorage(connection);
}

async function createCollection(storage) {
  const database = await createRxDatabase({
    name: randomToken(10),
    storage,
    instanceCreationOptions: {},
    multiInstance: false,
    eventReduce: false,
  });
  return (await database.addCollections({ items: { schema: SCHEMA } })).items;
}

const id = fc.constantFrom('a', 'b', 'c', 'd', '1', '01');
const label = fc.constantFrom('x', 'y', "'; --", '7', null);
const amount = fc.integer({ min: -3, max: 12 });
const records = fc.uniqueArray(fc.record({ id, label, amount, tags: fc.array(fc.string()) }), {
  selector: (record) => record.id,
});
const condition = fc.oneof(
  fc
    .tuple(fc.constantFrom('$eq', '$ne', '$gt', '$gte', '$lt', '$lte'), amount)
    .map(([operator, value]) => ({ amount: { [operator]: value } })),
  fc
    .tuple(fc.constantFrom('$eq', '$ne'), label)
    .map(([operator, value]) => ({ label: { [operator]: value } })),
  fc.array(label).map((values) => ({ label: { $in: values } })),
);
const conditions = fc.array(condition, { minLength: 1, maxLength: 3 });
const query = fc.record({
  selector: fc.oneof(condition, fc.record({ $or: conditions }), fc.record({ $and: conditions })),
  sort: fc.constantFrom([{ id: 'desc' }], [{ amount: 'asc' }], [{ amount: 'desc' }]),
  skip: fc.nat(2),
  limit: fc.integer({ min: 1, max: 6 }),
});
const operation = fc.oneof(
  fc.tuple(fc.constantFrom('bulkInsert', 'bulkUpsert'), records),
  fc.tuple(fc.constant('bulkRemove'), fc.uniqueArray(id)),
  fc.tuple(fc.constantFrom('find', 'count'), query),
);

async function runOperation(collection, [method, input]) {
  const argument = structuredClone(input);
  if (method === 'count') return collection.count({ selector: {} }).exec();
  if (method === 'find') {
    return (await collection.find(argument).exec()).map((document) => document.toJSON());
  }
  const { error } = await collection[method](argument);
  return error.map(({ documentId, status }) => ({ documentId, status }));
}

it('gives the results of the memory storage for random operations', async () => {
  const storage = await createStorage();
  await fc.assert(
    fc.asyncProperty(fc.array(operation, { minLength: 25, maxLength: 40 }), async (operations) => {
      const actual = await createCollection(storage);
      const expected = await createCollection(getRxStorageMemory());
      try {
        for (const step of operations) {
          expect(await runOperation(actual, step)).toEqual(await runOperation(expected, step));
        }
      } finally {
        await actual.database.remove();
        await expected.database.remove();
      }
    }),
    { numRuns: 25 },
  );
});

it('rejects a query on a field that is not a column', async () => {
  const collection = await createCollection(await createStorage());
  onTestFinished(() => collection.database.close());

  await expect(collection.find({ selector: { tags: 'x' } }).exec()).rejects.toThrow(
    'field "tags" is not a column',
  );
});
