import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/** The text of the search field. Android's back button clears it before it leaves the screen. */
export function useSearchQuery(): [query: string, setQuery: (query: string) => void] {
  const [query, setQuery] = useState('');
  const hasQuery = query !== '';

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !hasQuery) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setQuery('');
        return true;
      });
      return () => subscription.remove();
    }, [hasQuery]),
  );

  return [query, setQuery];
}
