import { runInNewContext } from 'node:vm';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking, Platform } from 'react-native';
import NativeWebView, { Commands } from 'react-native-webview/src/RNCWebViewNativeComponent';
import NativeWebViewModule from 'react-native-webview/src/NativeRNCWebViewModule';

import { DeviceReaderWebView } from './DeviceReaderWebView';

// The library's JavaScript runs as it does on a phone; only its native half is replaced.
jest.mock('react-native-webview', () => jest.requireActual('react-native-webview/src'));
jest.mock('react-native-webview/src/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: jest.fn(),
}));
jest.mock('react-native-webview/src/RNCWebViewNativeComponent', () => {
  const { Component } = require('react');
  return {
    __esModule: true,
    default: class NativeWebViewStub extends Component {
      render = () => null;
    },
    Commands: { injectJavaScript: jest.fn() },
  };
});

function renderWebView() {
  const props = { ref: createRef(), onMessage: jest.fn(), onProcessTerminated: jest.fn() };
  render(<DeviceReaderWebView {...props} html="<p>Text</p>" backgroundColor="white" />);
  return props;
}

function emitNativeEvent(name, nativeEvent) {
  fireEvent(screen.UNSAFE_getByType(NativeWebView), name, { nativeEvent });
}

function isNavigationAllowed(url) {
  emitNativeEvent('shouldStartLoadWithRequest', { url, lockIdentifier: 1 });
  return NativeWebViewModule.shouldStartLoadWithLockIdentifier.mock.lastCall[0];
}

test('loads its own page', () => {
  renderWebView();

  expect(isNavigationAllowed('about:blank')).toBe(true);
});

test.each(['https://example.test/', 'file:///book.epub', 'tel:1', 'data:text/html,a'])(
  'neither loads %s nor hands it to another app',
  (url) => {
    renderWebView();

    expect(isNavigationAllowed(url)).toBe(false);
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  },
);

test("delivers a message to the page's window as data, whatever it contains", () => {
  const message = '"}));throw 1//\\ \u2028 </script> 📚';
  const window = { dispatchEvent: jest.fn() };

  renderWebView().ref.current.postMessage(message);
  runInNewContext(Commands.injectJavaScript.mock.lastCall[1], { window, MessageEvent });

  expect(window.dispatchEvent.mock.lastCall[0].data).toBe(message);
});

test("passes on the page's messages", () => {
  const { onMessage } = renderWebView();

  emitNativeEvent('message', { data: '{"type":"ready"}' });

  expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

test('reports that the system ended the page’s process', () => {
  const { onProcessTerminated } = renderWebView();

  emitNativeEvent(
    Platform.select({ ios: 'contentProcessDidTerminate', android: 'renderProcessGone' }),
    {},
  );

  expect(onProcessTerminated).toHaveBeenCalledTimes(1);
});
