import { listKey } from '../../../src/domain/sync/content';
import { MOST_MARKS } from '../../../src/domain/sync/listSize';
import {
  selectConflictedSymbols,
  selectListIsLocalOnly,
  selectListsOverLimit,
  selectLostText,
  selectSymbolIsLocalOnly,
  selectWaitingEdits,
} from '../../../src/store/sync/selectors';
import * as edits from '../../../src/store/userData/edits';
import {
  selectList,
  selectSettings,
} from '../../../src/store/userData/selectors';
import { edited } from '../../../src/store/userData/userDataSlice';
import { createFakeCloud } from '../../fakes/cloudData';
import {
  addList,
  launchPhone,
  listing,
  listNames,
  noteOn,
  symbolsIn,
} from '../../support/phone';
import { expectConverged } from '../../support/syncPromises';

jest.useFakeTimers();
const uid = 'trader';
const YEAR = 365 * 24 * 3_600_000;
let cloud, one, two, id;

async function settle() {
  await jest.advanceTimersByTimeAsync(60_000);
  expectConverged([one, two], cloud.contentsOf(uid));
}

/** Each edit is made offline, ten seconds after the one before. `first` is back online first. */
async function apart(steps, first = one) {
  [one, two].forEach(phone => phone.setOnline(false));
  for (const [phone, ...actions] of steps) {
    actions.forEach(phone.dispatch);
    await jest.advanceTimersByTimeAsync(10_000);
  }
  first.setOnline(true);
  await jest.advanceTimersByTimeAsync(10_000);
  [one, two].forEach(phone => phone.setOnline(true));
  await settle();
}

const add = symbols => edits.addSymbols(id, [...symbols].map(listing));

beforeEach(async () => {
  cloud = createFakeCloud();
  one = await launchPhone(cloud, { uid, clockErrorMs: YEAR });
  two = await launchPhone(cloud, { uid, clockErrorMs: -YEAR });
  await settle();
  id = addList(one, 'Tech', [...'ABC']);
  await settle();
});

describe.each(['earlier', 'later'])(
  'with clocks two years apart, and the %s edit sent first',
  order => {
    const inTurn = (...steps) => apart(steps, order === 'earlier' ? one : two);

    test('edits to different items and fields all survive, and of two to one field the later', async () => {
      await inTurn(
        [
          one,
          add('D'),
          edits.changeList(id, { name: 'Chips', scanRange: '1Y' }),
          edits.changeSettings({ decimals: 4 }),
        ],
        [
          two,
          add('E'),
          edits.removeSymbol(id, 'A'),
          edits.changeList(id, { scanRange: '2Y' }),
          edits.changeSettings({ refreshSeconds: 5 }),
        ],
      );
      expect(symbolsIn(one, id)).toEqual([...'BCDE']);
      expect(one.select(selectList, id)).toMatchObject({
        name: 'Chips',
        scanRange: '2Y',
      });
      expect(one.select(selectSettings)).toMatchObject({
        decimals: 4,
        refreshSeconds: 5,
      });
    });

    test('the later note wins, and the other text waits on the phone that met the conflict', async () => {
      await inTurn(
        [one, edits.saveNote('A', 'Buy')],
        [two, edits.saveNote('A', 'Sell')],
      );
      const last = order === 'earlier' ? two : one;
      await last.restart();
      expect(noteOn(last, 'A')).toBe('Sell');
      expect(last.select(selectLostText, 'A')).toBe('Buy');

      last.dispatch(edits.settleNoteConflict('A', 'Buy'));
      await settle();
      expect(noteOn(last, 'A')).toBe('Buy');
      expect(
        [one, two].flatMap(phone => phone.select(selectConflictedSymbols)),
      ).toEqual([]);
    });

    test('a later edit brings a deleted list back', async () => {
      await inTurn([one, edits.deleteList(id)], [two, add('D')]);
      expect(symbolsIn(one, id)).toEqual([...'ABCD']);
    });

    test('neither an earlier edit nor a later sector does', async () => {
      await inTurn(
        [one, add('D')],
        [two, edits.deleteList(id)],
        [one, edits.setSectors(id, { A: 'Energy' })],
      );
      expect(listNames(one)).toEqual([]);
    });

    test('a sector brings back no symbol, and outlives the other phone’s edits', async () => {
      await inTurn(
        [one, edits.removeSymbol(id, 'A'), edits.moveSymbol(id, 'C', 0)],
        [two, edits.setSectors(id, { A: 'Energy', C: 'Utilities' })],
      );
      expect(symbolsIn(two, id)).toEqual([...'CB']);
      expect(two.select(selectList, id).watchItems.C.sector).toBe('Utilities');
    });
  },
);

test('a symbol can be dropped between two that were added at the same position', async () => {
  await apart([
    [one, add('D')],
    [two, add('E')],
  ]);
  await apart([
    [one, edits.moveSymbol(id, 'A', 3)],
    [two, edits.removeSymbol(id, 'B')],
  ]);
  expect(symbolsIn(two, id)).toEqual([...'CDAE']);
});

test('a removal holds after its mark has made way for newer ones', async () => {
  const churn = (dispatch, getState) => {
    const list = selectList(getState(), id);
    const updatedAt = list.updatedAt + 1;
    const removedItems = {
      ...list.removedItems,
      ...Array(MOST_MARKS).fill(updatedAt),
    };
    dispatch(
      edited({
        key: listKey(id),
        content: { ...list, removedItems, updatedAt },
      }),
    );
  };
  await apart([
    [two, add('D')],
    [one, edits.removeSymbol(id, 'A'), churn, edits.removeSymbol(id, 'B')],
  ]);
  expect(symbolsIn(two, id)).toEqual([...'CD']);
  expect(Object.keys(two.select(selectList, id).removedItems)).toHaveLength(
    MOST_MARKS,
  );
});

describe('at the free limit', () => {
  const localOnly = phone =>
    symbolsIn(phone, id).filter(symbol =>
      phone.select(selectSymbolIsLocalOnly, id, symbol),
    );

  test('the symbols past ten stay on their phone, marked, until there is room', async () => {
    await apart([
      [one, add('DEFGH')],
      [two, add('ZYXW')],
    ]);
    expect(symbolsIn(one, id)).toHaveLength(10);
    expect(localOnly(two)).toEqual([...'XW']);

    await apart([[one, edits.removeSymbol(id, 'A')]]);
    expect(localOnly(two)).toEqual(['W']);

    cloud.setFull(uid, true);
    await settle();
    expect(symbolsIn(one, id)).toHaveLength(11);
    expect(two.select(selectListsOverLimit)).toBe(0);
  });

  test.each([
    ['an upgrade', () => cloud.setFull(uid, true)],
    ['deleting the first', () => two.dispatch(edits.deleteList(id))],
  ])('a second list stays on its phone until %s', async (_event, release) => {
    const second = addList(two, 'Banks', ['JPM']);
    await settle();
    expect(two.select(selectListIsLocalOnly, second)).toBe(true);
    expect(two.select(selectWaitingEdits)).toBe(0);
    expect(listNames(one)).toEqual(['Tech']);

    release();
    await settle();
    expect(symbolsIn(one, second)).toEqual(['JPM']);
  });

  test('a refund takes nothing out of the cloud, even through a removal and its Undo', async () => {
    cloud.setFull(uid, true);
    await apart([[one, add('DEFGHIJKL')]]);
    cloud.setFull(uid, false);
    const item = one.select(selectList, id).watchItems.L;
    await apart([
      [one, edits.removeSymbol(id, 'L'), edits.restoreSymbol(id, 'L', item)],
    ]);
    expect(symbolsIn(two, id)).toHaveLength(12);
  });
});
