import { TextEncoder } from 'node:util';

import { JSDOM, type DOMWindow } from 'jsdom';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type Ref } from 'react';
import { Platform, View } from 'react-native';

// Replaces react-native-webview under the native presets, and runs the real editor page in jsdom.

type JsdomWebViewProps = {
  ref: Ref<unknown>;
  source: { html: string };
  onMessage(event: { nativeEvent: { data: string } }): void;
};

let currentWindow: DOMWindow | undefined;

export function getPageWindow() {
  if (!currentWindow) throw new Error('No WebView is mounted');
  return currentWindow;
}

/** jsdom runs no module scripts, and needs no styles. */
function adaptHtml(html: string) {
  return html
    .replace(/<style>.*?<\/style>/s, '')
    .replace('<script type="module">', '<script>"use strict";');
}

/** jsdom lays nothing out and loads no fonts. */
function addMissingInterfaces(window: DOMWindow) {
  const { body } = new window.DOMParser().parseFromString('', 'text/html');
  class IntersectionObserver {
    observe() {}
    unobserve() {}
  }
  Object.assign(window, { TextEncoder, IntersectionObserver, scrollBy: () => {} });
  Object.assign(window.document, { fonts: { load: async () => [] }, elementFromPoint: () => null });
  Object.assign(window.Range.prototype, {
    getClientRects: () => [],
    getBoundingClientRect: () => body.getBoundingClientRect(),
  });
}

export function JsdomWebView({ ref, source, onMessage, ...webViewProps }: JsdomWebViewProps) {
  const windowRef = useRef<DOMWindow>(null);
  const handleMessage = useEffectEvent((data: string) => onMessage({ nativeEvent: { data } }));

  useImperativeHandle(ref, () => ({
    requestFocus: () => {},
    // The same events as RNCWebViewImpl.m and RNCWebViewManagerImpl.kt dispatch.
    postMessage(data: string) {
      setTimeout(() => {
        const window = windowRef.current;
        const target = Platform.OS === 'android' ? window?.document : window;
        if (window) target?.dispatchEvent(new window.MessageEvent('message', { data }));
      });
    },
  }));

  useEffect(() => {
    const postMessage = (data: string) =>
      setTimeout(() => windowRef.current && handleMessage(data));
    const { window } = new JSDOM(adaptHtml(source.html), {
      runScripts: 'dangerously',
      pretendToBeVisual: true,
      beforeParse(newWindow) {
        addMissingInterfaces(newWindow);
        newWindow.ReactNativeWebView = { postMessage };
      },
    });
    windowRef.current = currentWindow = window;
    return () => {
      windowRef.current = null;
      window.close();
    };
  }, [source]);

  return <View testID="webView" {...webViewProps} />;
}
