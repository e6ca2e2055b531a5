import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField, doc, writeBatch } from 'firebase/firestore';
import { LIMITS } from '../../../contracts/limits';
import { withRules } from '../support/rules';
import { documentsOf, itemsFrom } from '../support/userDocuments';

const world = withRules('free-limit');
const { list, deletedList, settings, setFull } = documentsOf(world);
const holding = (count, id, first = 0) =>
  list({ watchItems: itemsFrom(first, count) }, id);

function claim(freeListId, ...documents) {
  const batch = writeBatch(world.owner);
  batch.set(
    doc(world.owner, 'users', world.uid),
    { userId: world.uid, freeListId },
    { merge: true },
  );
  documents.forEach(({ path, data }) =>
    batch.set(doc(world.owner, path), data),
  );
  return batch.commit();
}

test('a free account has one list of ten symbols', async () => {
  await assertFails(list().write());
  await assertFails(claim('first', holding(LIMITS.freeSymbols + 1)));
  await assertFails(claim('first', list(), holding(0, 'second')));
  await assertSucceeds(claim('first', holding(LIMITS.freeSymbols)));
  await assertFails(holding(LIMITS.freeSymbols + 1).write());
  await assertFails(holding(0, 'second').write());
  await assertSucceeds(settings().write());
});

test('removal marks use no slot', () =>
  assertSucceeds(
    claim(
      'first',
      list({ watchItems: itemsFrom(0, 10), removedItems: { OLD: 1 } }),
    ),
  ));

test('the free list changes only once it is deleted', async () => {
  await setFull(false);
  await assertFails(claim('x'.repeat(65)));
  await claim('first', holding(3));
  for (const next of ['second', null, deleteField()]) {
    await assertFails(claim(next));
  }
  await deletedList().write();
  await assertFails(claim('second', holding(3), holding(1, 'second')));
  await assertSucceeds(claim('second', holding(1, 'second')));
  await assertFails(holding(0).write());
});

test('the full version has many lists of 2,000 symbols', async () => {
  await setFull(true);
  await assertSucceeds(holding(LIMITS.symbolsPerList).write());
  await assertSucceeds(holding(60, 'second').write());
});

test('a refund blocks additions and nothing else', async () => {
  await setFull(true);
  await holding(60).write();
  await setFull(false);
  await assertFails(holding(61).write());
  await assertFails(holding(60, 'first', 1).write());
  await assertSucceeds(
    list({ name: 'Renamed', watchItems: itemsFrom(0, 60) }).write(),
  );
  await assertSucceeds(holding(59).write());
  await assertSucceeds(deletedList().write());
});
