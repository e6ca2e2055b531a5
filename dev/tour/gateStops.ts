import { leaveAndReturn } from './background';
import {
  button,
  HOME,
  labelled,
  SHEET,
  tapOn,
  withId,
  type Stop,
} from './stops';

const KEYPAD = labelled('Delete digit');
const LISTS = withId('watch-list');

const passcode = (shows: string): Stop[] => [
  ...[...'161'].map(digit => button(`${digit}$`, KEYPAD)),
  button('8$', shows),
];

/** A note's conflict, the Paywall and the lock. */
export const GATE_STOPS: Stop[] = [
  button('Open note', 'textarea'),
  button('Review'),
  button('Keep both', 'textarea'),
  button('Back', HOME),
  tapOn('tab', 'Watch-lists', LISTS),
  button('New watch-list', labelled('Back')),
  button('Buy for', 'dialog'),
  {
    ...button('Create', labelled('List options')),
    after: page => page.getByRole('button', { name: 'Pay' }).tap(),
    typed: ['Name', 'Breakouts'],
  },
  button('List options'),
  button('Edit name', labelled('Tag colour')),
  tapOn('radio', 'Blue', SHEET),
  button('Save', labelled('List options')),
  button('List options'),
  button('Delete list'),
  button('Delete$', LISTS),
  tapOn('tab', 'Settings', labelled('Decimal places')),
  tapOn('switch', 'Lock with a passcode', KEYPAD),
  ...passcode(KEYPAD),
  button('Continue', KEYPAD),
  ...passcode(labelled('Decimal places')),
  { ...button('Forgot passcode', labelled('Back')), after: leaveAndReturn },
  button('Back', KEYPAD),
  ...passcode(HOME),
];
