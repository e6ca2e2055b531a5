import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking, NativeModules } from 'react-native';
import { BLOCKED_ADDRESSES } from './blockedAddresses';

// The library's own JavaScript runs here, over a stand-in for its native half.
const decide = jest.fn();
NativeModules.RNCWebViewModule = { shouldStartLoadWithLockIdentifier: decide };
const GuardedWebView = require('../../../src/platform/GuardedWebView').default;

const FIRST = 'https://example.com/';
const SECOND = 'https://example.com/second';

const native = () => screen.getByTestId('web-view').props;
const emit = (name, nativeEvent) =>
  act(() => {
    const preventDefault = jest.fn();
    native()[name]({
      nativeEvent: { lockIdentifier: 1, ...nativeEvent },
      persist() {},
      preventDefault,
      isDefaultPrevented: () => preventDefault.mock.calls.length > 0,
    });
  });

function show() {
  jest.clearAllMocks();
  const props = {
    ref: createRef(),
    onMove: jest.fn(),
    onProgress: jest.fn(),
    onFailure: jest.fn(),
    onBlocked: jest.fn(),
  };
  render(<GuardedWebView firstUrl={FIRST} {...props} />);
  return props;
}

test.each(BLOCKED_ADDRESSES)('%j is refused on every way in', url => {
  const { ref, onBlocked } = show();
  emit('onShouldStartLoadWithRequest', {
    url,
    isTopFrame: true,
    navigationType: 'click',
  });
  emit('onShouldStartLoadWithRequest', {
    url,
    isTopFrame: true,
    navigationType: 'other',
  });
  emit('onShouldStartLoadWithRequest', { url });
  emit('onShouldStartLoadWithRequest', { url, isTopFrame: false });
  emit('onOpenWindow', { targetUrl: url });
  act(() => ref.current.open(url));

  expect(decide.mock.calls).toEqual(Array(4).fill([false, 1]));
  expect(native().newSource.uri).toBe(FIRST);
  expect(onBlocked).toHaveBeenCalledTimes(5);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('http and https load, and a new window opens in place', () => {
  show();
  emit('onShouldStartLoadWithRequest', { url: 'HTTP://example.com/' });
  emit('onShouldStartLoadWithRequest', { url: SECOND });
  emit('onOpenWindow', { targetUrl: SECOND });
  expect(decide.mock.calls).toEqual(Array(2).fill([true, 1]));
  expect(native().newSource.uri).toBe(SECOND);
});

test('a page gets no bridge and no files', () => {
  show();
  expect(native()).toMatchObject({
    messagingEnabled: false,
    allowFileAccess: false,
    allowFileAccessFromFileURLs: false,
    allowUniversalAccessFromFileURLs: false,
  });
  expect(native().injectedJavaScript).toBeUndefined();
});

test('going to the first address again hands the view a different source', () => {
  const { ref } = show();
  const before = native().newSource;
  act(() => ref.current.open(FIRST));
  expect(native().newSource).not.toEqual(before);
  expect(native().newSource.uri).toBe(FIRST);
});

describe('when iOS cannot reach the next page', () => {
  function failSecond() {
    const props = show();
    emit('onLoadingFinish', { url: FIRST, canGoBack: false });
    emit('onLoadingStart', { url: SECOND, canGoBack: false });
    emit('onLoadingError', {
      url: FIRST,
      description: 'No host',
      didFailProvisionalNavigation: true,
    });
    return props;
  }

  test('Reload tries that page, and not the one before', () => {
    const { ref, onFailure } = failSecond();
    expect(onFailure).toHaveBeenLastCalledWith('No host');
    act(() => ref.current.reload());
    expect(native().newSource.uri).toBe(SECOND);
  });

  test('Back uncovers the page before', () => {
    const { ref, onMove, onFailure } = failSecond();
    expect(onMove.mock.lastCall).toMatchObject([
      { url: SECOND, canGoBack: true },
    ]);
    act(() => ref.current.goBack());
    expect(onMove.mock.lastCall).toMatchObject([
      { url: FIRST, canGoBack: false },
    ]);
    expect(onFailure).toHaveBeenLastCalledWith(null);
  });
});

test('a page whose process ended reloads in a new view', () => {
  const { ref, onFailure } = show();
  emit('onLoadingFinish', { url: SECOND });
  emit('onContentProcessDidTerminate', {});
  expect(onFailure).toHaveBeenLastCalledWith(
    expect.stringContaining('free memory'),
  );
  expect(screen.queryByTestId('web-view')).toBeNull();
  act(() => ref.current.reload());
  expect(native().newSource.uri).toBe(SECOND);
});
