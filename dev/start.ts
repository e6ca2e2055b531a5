import { once } from 'node:events';
import { urlOf } from './addresses';
import { withStack } from './stack/withStack';

console.log('Starting the emulators, the stand-ins and Metro…');
withStack({ name: 'dev', keepData: true }, async interrupted => {
  console.log(`Goldrung is ready at ${urlOf('app')}`);
  await once(interrupted, 'abort');
  console.log('\nSaving the emulators’ data and stopping…');
}).then(() => process.exit());
