import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';
import { isOnCardPageOrigin } from '../../services/cardPage';
import type { CardPageProps } from '../../types/cardPage';

// The library hands any address outside this list to the browser. Ours are refused instead, below.
const everyOrigin = ['*'];

export function CardPage({ ref, url, label, height, onMessage }: CardPageProps) {
  const webView = useRef<WebView<object>>(null);
  useImperativeHandle(ref, () => ({ send: (message) => webView.current?.postMessage(message) }));
  return (
    <View style={{ height }}>
      <WebView<object>
        ref={webView}
        aria-label={label}
        source={{ uri: url }}
        originWhitelist={everyOrigin}
        // The processor's fields are frames within the page, which its own security policy limits.
        onShouldStartLoadWithRequest={(request) =>
          request.isTopFrame === false || isOnCardPageOrigin(request.url)
        }
        onOpenWindow={() => undefined}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.url, nativeEvent.data)}
        incognito
        scrollEnabled={false}
        textZoom={100}
        style={{ backgroundColor: 'transparent' }}
      />
    </View>
  );
}
