import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { useToast } from '@/store/toast';

/** Whether a sheet is open. It closes before it can cover another page, or a toast and its Undo. */
export function useSheet(): [isOpen: boolean, setOpen: (isOpen: boolean) => void] {
  const [isOpen, setOpen] = useState(false);
  const screen = useNavigation();
  useEffect(() => screen.addListener('blur', () => setOpen(false)), [screen]);
  useEffect(() => useToast.subscribe(({ toast }) => toast && setOpen(false)), []);
  return [isOpen, setOpen];
}
