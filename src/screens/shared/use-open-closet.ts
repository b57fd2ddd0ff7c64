import { useRouter } from 'expo-router';

/** Returns a function that opens the Closet from another tab or from a pushed screen. */
export function useOpenCloset(): () => void {
  const router = useRouter();
  return () => {
    if (router.canDismiss()) router.dismissTo('/');
    else router.navigate('/');
  };
}
