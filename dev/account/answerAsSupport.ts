import { FieldValue } from 'firebase-admin/firestore';
import { auth, firestore } from './emulatorAdmin';

const USAGE = 'Usage: npm run support -- <e-mail address> ["reply"]';
const PLAIN_WORDS: Record<string, string> = {
  'auth/user-not-found': 'No account has that address.',
  'auth/invalid-email': USAGE,
  'app/network-error': 'The emulators are not running. Start npm run dev.',
};

/** Adds the reply, if there is one, and prints the thread. */
async function answer(email: string, reply: string): Promise<void> {
  const { uid: userId } = await auth.getUserByEmail(email);
  const messages = firestore.collection('messages');
  if (reply) {
    await messages.add({
      userId,
      fromSupport: true,
      body: reply,
      sentAt: FieldValue.serverTimestamp(),
    });
  }
  const { docs } = await messages.where('userId', '==', userId).get();
  const lines = docs
    .sort((a, b) => a.createTime.toMillis() - b.createTime.toMillis())
    .map(message => {
      const author = message.get('fromSupport') === false ? email : 'support';
      return `${author}: ${JSON.stringify(message.get('body'))}`;
    });
  console.log(lines.join('\n') || 'No messages yet.');
}

const [address = '', ...words] = process.argv.slice(2);
answer(address, words.join(' ').trim()).catch(error => {
  console.error(PLAIN_WORDS[error.code] ?? error.message);
  process.exitCode = 1;
});
