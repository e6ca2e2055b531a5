import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { requireSettings } from '../../../scripts/release/settings';
import { checkShippedCode } from '../../../scripts/release/shippedCode';

const root = mkdtempSync(path.join(tmpdir(), 'goldrung-'));
afterAll(() => rmSync(root, { recursive: true }));

function write(name, text) {
  const file = path.join(root, name);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, text);
  return file;
}

describe('a release’s settings', () => {
  const ENV_FILE = write(
    '.env',
    [
      'FUNCTIONS_URL=https://functions.example.com/',
      'FIREBASE_API_KEY=key',
      'FIREBASE_PROJECT_ID=project',
      'FIREBASE_APP_ID=app',
      'GOOGLE_WEB_CLIENT_ID=1-web.apps.googleusercontent.com',
      'GOOGLE_IOS_CLIENT_ID="1-ios.apps.googleusercontent.com"',
    ].join('\r\n'),
  );
  const checkAsXcodeDoes = file =>
    spawnSync(
      process.execPath,
      ['--import', 'tsx', 'scripts/checkSettings.ts', '--print-google-scheme'],
      { env: { ENV_FILE: file }, encoding: 'utf8' },
    );

  test('come from the file, and the environment overrides it', () => {
    expect(
      requireSettings({ ENV_FILE, FIREBASE_APP_ID: 'other' }),
    ).toMatchObject({
      FUNCTIONS_URL: 'https://functions.example.com',
      FIREBASE_APP_ID: 'other',
    });
  });

  test.each([
    'https://localhost',
    'https://127.0.0.1:5001',
    'http://functions.example.com',
  ])('never point at %s', FUNCTIONS_URL => {
    expect(() => requireSettings({ ENV_FILE, FUNCTIONS_URL })).toThrow(
      'FUNCTIONS_URL must be a public https address',
    );
  });

  test('may leave out the privacy policy, but not give a wrong address', () => {
    const policyOf = PRIVACY_POLICY_URL =>
      requireSettings({ ENV_FILE, PRIVACY_POLICY_URL }).PRIVACY_POLICY_URL;
    expect(policyOf('')).toBeUndefined();
    expect(policyOf('https://example.com/privacy')).toBe(
      'https://example.com/privacy',
    );
    expect(() => policyOf('example.com/privacy')).toThrow(
      'PRIVACY_POLICY_URL must be a public https address',
    );
  });

  test('take the example’s values only when the example is asked for', () => {
    expect(() =>
      requireSettings({ ENV_FILE, FIREBASE_PROJECT_ID: 'your-project' }),
    ).toThrow('FIREBASE_PROJECT_ID is not set');
    expect(
      requireSettings({ ENV_FILE: '.env.example' }).FIREBASE_PROJECT_ID,
    ).toBe('your-project');
  });

  test('give Xcode Google’s URL scheme', () => {
    expect(checkAsXcodeDoes(ENV_FILE)).toMatchObject({
      status: 0,
      stdout: 'com.googleusercontent.apps.1-ios\n',
    });
  });

  test('stop a native build when they are missing', () => {
    expect(checkAsXcodeDoes(path.join(root, 'missing'))).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(
        /^error: FUNCTIONS_URL is not set; .*fill it in/m,
      ),
    });
  });
});

describe('shipped code', () => {
  test.each([
    ['dev/logins.ts', '', 'must not be in a release'],
    ['test/fakes/billing.ts', '', 'must not be in a release'],
    ['bench/run.ts', '', 'must not be in a release'],
    ['src/a.ts', "fetch('http://localhost:5001')", 'names a local address'],
    ['src/b.ts', "connect('10.0.2.2')", 'names a local address'],
  ])('cannot include %s', (name, text, fault) => {
    expect(() => checkShippedCode([write(name, text)], root)).toThrow(
      `${name} ${fault}`,
    );
  });

  test('leaves libraries to themselves', () => {
    const sources = [
      write('node_modules/library/dev/server.js', "'http://localhost'"),
      write('src/device.ts', ''),
      '__prelude__',
    ];
    expect(() => checkShippedCode(sources, root)).not.toThrow();
  });
});
