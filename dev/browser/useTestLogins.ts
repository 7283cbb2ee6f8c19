import { useEffect, useState } from 'react';

import type { TestLogin } from '../controlProtocol';
import { fetchTestLogins } from './controlClient';

export function useTestLogins(): TestLogin[] {
  const [logins, setLogins] = useState<TestLogin[]>([]);
  useEffect(() => {
    void fetchTestLogins().then(setLogins);
  }, []);
  return logins;
}
