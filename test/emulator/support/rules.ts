import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { HOST, PORTS } from '../../../dev/addresses';

/** Loads the rules into a project of their own, and gives each test a new owner. */
export function withRules(name) {
  let environment;
  const world = {
    asServer: (path, data) =>
      environment.withSecurityRulesDisabled(server =>
        setDoc(doc(server.firestore(), path), data, { merge: true }),
      ),
  };
  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${name}`,
      firestore: {
        host: HOST,
        port: PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
    world.stranger = environment.authenticatedContext('stranger').firestore();
    world.guest = environment.unauthenticatedContext().firestore();
  });
  beforeEach(() => {
    world.uid = randomUUID();
    world.owner = environment.authenticatedContext(world.uid).firestore();
  });
  afterAll(() => environment.cleanup());
  return world;
}
