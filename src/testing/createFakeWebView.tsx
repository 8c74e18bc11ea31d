import { act } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { ReaderWebViewProps } from '@/services/services';
import type { HostMessage, PageMessage } from '@/webview/messages';

/** A `ReaderWebView` without a page: the test reads what the app sends and answers for it. */
export function createFakeWebView() {
  const hostMessages: HostMessage[] = [];
  let mountedProps: ReaderWebViewProps | null = null;

  function ReaderWebView(props: ReaderWebViewProps) {
    useImperativeHandle(props.ref, () => ({
      postMessage: (message) => hostMessages.push(JSON.parse(message)),
    }));
    useEffect(() => {
      mountedProps = props;
    });
    return <View testID="reader-web-view" style={{ backgroundColor: props.backgroundColor }} />;
  }

  return {
    ReaderWebView,
    hostMessages,
    getLastMessage: (type: HostMessage['type']) =>
      hostMessages.findLast((message) => message.type === type),
    emitMessage: (message: PageMessage) =>
      act(async () => mountedProps.onMessage(JSON.stringify(message))),
    terminateProcess: () => act(async () => mountedProps.onProcessTerminated()),
  };
}
