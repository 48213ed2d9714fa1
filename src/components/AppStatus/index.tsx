import {createContext, useContext} from 'react';

export interface AppStatus {
  isOffline: boolean;
  isReadOnly: boolean;
  suspensionReason?: string | null;
}

const AppStatusContext = createContext<AppStatus>({
  isOffline: false,
  isReadOnly: false,
});

/** Passes connectivity and suspension to components, which do not read the store. */
export const AppStatusProvider = AppStatusContext.Provider;

export function useAppStatus(): AppStatus {
  return useContext(AppStatusContext);
}
