import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useState,
} from 'react';

const DialogContext = createContext(null);

export const DialogProvider = ({ children }) => {
  const [dialog, setDialog] = useState(null);

  /** Resolves to true if the user confirms, and to false otherwise. */
  const requestConfirmation = useCallback(
    content =>
      new Promise(resolve => {
        const onAnswer = isConfirmed => {
          // The content stays in state so that it is drawn during the fade-out.
          setDialog(current => ({ ...current, isOpen: false }));
          resolve(isConfirmed);
        };
        setDialog({ ...content, isOpen: true, onAnswer });
      }),
    [],
  );

  const value = useMemo(
    () => ({ dialog, requestConfirmation }),
    [dialog, requestConfirmation],
  );
  return <DialogContext value={value}>{children}</DialogContext>;
};

export const useDialog = () => useContext(DialogContext);
