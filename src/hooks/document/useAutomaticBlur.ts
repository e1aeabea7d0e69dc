import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard, Platform } from 'react-native';

/** Calls `blurPage` when another screen covers the document, and when Android hides the keyboard. */
export function useAutomaticBlur(blurPage: () => void): void {
  const navigation = useNavigation();
  const handleBlur = useEffectEvent(blurPage);

  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);
  useEffect(() => {
    // Android's back button hides the keyboard and leaves the focus in the page.
    if (Platform.OS !== 'android') return;
    const subscription = Keyboard.addListener('keyboardDidHide', () => handleBlur());
    return () => subscription.remove();
  }, []);
}
