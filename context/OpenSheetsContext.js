import { createContext, useContext, useEffect, useState } from 'react';

const IsSheetOpenContext = createContext(false);
const SetOpenSheetCountContext = createContext(null);

export function OpenSheetsProvider({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <IsSheetOpenContext value={openSheetCount > 0}>{children}</IsSheetOpenContext>
    </SetOpenSheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useRegisterSheet() {
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);
  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);
}

export function useIsSheetOpen() {
  return useContext(IsSheetOpenContext);
}
