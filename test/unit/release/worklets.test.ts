import { readdirSync, readFileSync } from 'node:fs';
import { transformFileSync } from '@babel/core';
import config from '../../../babel.config';

const ANIMATED_FILES = readdirSync('src', { recursive: true })
  .map(file => `src/${file}`)
  .filter(
    file =>
      /\.tsx?$/.test(file) &&
      /useSharedValue|use\w+Gesture\(/.test(readFileSync(file, 'utf8')),
  );

function closuresIn(file, plugins) {
  const { code } = transformFileSync(file, {
    ...config,
    plugins,
    configFile: false,
  });
  return code.match(/__closure=[^;]*/g);
}

// A browser runs any function as a worklet. A phone's UI thread crashes on one that was not made into one.
test.each(ANIMATED_FILES)(
  'React Compiler leaves the worklets of %s whole',
  file => {
    const compiled = closuresIn(file, config.plugins);
    const plain = closuresIn(
      file,
      config.plugins.filter(([name]) => name !== 'react-compiler'),
    );
    expect(compiled).toHaveLength(plain.length);
    expect(compiled.join()).not.toMatch(/_temp/);
  },
);
