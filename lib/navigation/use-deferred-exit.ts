import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Holds an attempt to leave the screen while `isBusy`, and completes it afterwards if `canExit`. */
export function useDeferredExit({ isBusy, canExit }: { isBusy: boolean; canExit: boolean }) {
  const navigation = useNavigation();
  const deferredActionRef = useRef<NavigationAction | null>(null);

  usePreventRemove(isBusy, ({ data }) => {
    deferredActionRef.current = data.action;
  });

  useEffect(() => {
    const action = deferredActionRef.current;
    if (isBusy || !action) return;
    deferredActionRef.current = null;
    if (canExit) navigation.dispatch(action);
  }, [isBusy, canExit, navigation]);
}
