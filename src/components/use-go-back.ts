import { useNavigation, useRouter } from 'expo-router';

/** Returns a function that leaves the current screen once; without history it opens the Closet. */
export function useGoBack(): () => void {
  const router = useRouter();
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace('/');
  };
}
