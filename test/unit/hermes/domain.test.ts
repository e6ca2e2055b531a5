import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import EXPECTED from '../../fixtures/imports/expected.json';
import { WALK } from '../indicators/bars';
import { EXERCISES, resultOf } from './exercises';
import { hasHermes, runOnHermes } from './runOnHermes';

const DOMAIN = path.join(__dirname, '../../../src/domain');
const MODULES = readdirSync(DOMAIN, { recursive: true })
  .filter(name => /(?<!\.d)\.ts$/.test(name))
  .map(name => path.join(DOMAIN, name));
const INPUT = {
  bars: WALK,
  files: Object.keys(EXPECTED).map(name =>
    readFileSync(path.join(__dirname, '../../fixtures/imports', name), 'utf8'),
  ),
};

const ENTRY = `
  import { EXERCISES, resultOf } from './exercises';
  const modules = [${MODULES.map(file => `require(${JSON.stringify(file)})`)}];
  const report = (name, value) => print(JSON.stringify([name, value]));
  const input = ${JSON.stringify(INPUT)};
  report('modules', modules.length);
  Object.keys(EXERCISES).forEach(name =>
    resultOf(name, input).then(
      json => report(name, JSON.parse(json)),
      error => report(name, error.stack),
    ),
  );
`;

// hermes-engine-cli has no VM for Linux or Windows on Arm.
(hasHermes ? describe : describe.skip)('the Hermes VM', () => {
  let reported;

  beforeAll(() => {
    const lines = runOnHermes(ENTRY, __dirname).trim().split('\n');
    reported = Object.fromEntries(lines.map(line => JSON.parse(line)));
  }, 180_000);

  test('loads every domain module', () => {
    expect(reported.modules).toBe(MODULES.length);
  });

  test.each(Object.keys(EXERCISES))('agrees with Node on %s', async name => {
    expect(reported[name]).toEqual(JSON.parse(await resultOf(name, INPUT)));
  });
});
