import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {
  buildMutation,
  signUpOwner,
  useTestServer,
} from './support/testServer.js';

const server = useTestServer({LOG_LEVEL: 'silent'});

it('rejects only the mutation that violates a database constraint', async () => {
  const owner = await signUpOwner(server);
  await server.context.database.raw(
    "alter table customer add check (name <> 'Refused')",
  );
  const mutations = ['Lin', 'Refused', 'Wang'].map(name =>
    buildMutation('createCustomer', [
      {entity: 'customer', id: randomUUID(), fields: {name}},
    ]),
  );

  const {results} = await owner.push(...mutations);

  expect(results.map(result => result.status)).toEqual([200, 422, 200]);
  expect((await owner.pull()).records.customer).toHaveLength(2);
});
