import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useServices } from '../services/ServicesContext';
import { EmptyState } from './EmptyState';
import { Stack } from './Stack';

/**
 * A page of the payment processor. No page decides an outcome: `onPageLoad` is the cue to ask
 * the API for it.
 */
export function ProcessorPage({ url, onPageLoad }) {
  const { WebView } = useServices();
  const [status, setStatus] = useState('loading');

  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="neutral"
        title="The page didn't load"
        message="Check your connection and try again. You won't be charged twice."
        actionLabel="Try again"
        onAction={() => setStatus('loading')}
      />
    );
  }
  return (
    <Stack fill>
      <WebView
        url={url}
        onError={() => setStatus('failed')}
        onPageLoad={() => {
          setStatus(current => (current === 'failed' ? current : 'loaded'));
          onPageLoad();
        }}
      />
      {status === 'loading' && (
        <ActivityIndicator
          aria-label="Loading"
          style={StyleSheet.absoluteFill}
        />
      )}
    </Stack>
  );
}
