import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Handles Android's back button in place of the default action while the caller is mounted, unless
 * another screen covers the caller's.
 */
export function useAndroidBack(onBack: () => void): void {
  const navigation = use(NavigationContext);
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (navigation && !navigation.isFocused()) return false;
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [navigation]);
}
