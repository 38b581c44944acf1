import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

/** What an open sheet shows, or null. It closes when one of its buttons opens another page. */
export function useSheet<Subject = true>(): [Subject | null, (subject: Subject | null) => void] {
  const [subject, setSubject] = useState<Subject | null>(null);
  const screen = useNavigation();
  useEffect(() => screen.addListener('blur', () => setSubject(null)), [screen]);
  return [subject, setSubject];
}
