import {useEffect, useState} from 'react';
import {Platform} from 'react-native';

/** iOS drops a modal, such as a picker, that is presented while another is dismissed. */
export const MODAL_DISMISS_DELAY_MS = 100;

let openSheetCount = 0;

/** False while a sheet that the caller may be replacing is still being dismissed. */
export function useIsPresentable(): boolean {
  const [isPresentable, setIsPresentable] = useState(
    () => Platform.OS !== 'ios' || openSheetCount === 0,
  );

  useEffect(() => {
    openSheetCount += 1;
    return () => {
      openSheetCount -= 1;
    };
  }, []);

  useEffect(() => {
    if (isPresentable) {
      return undefined;
    }
    const timer = setTimeout(
      () => setIsPresentable(true),
      MODAL_DISMISS_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isPresentable]);

  return isPresentable;
}
