import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { api } from '@/api/client';
import { Chip, ChipGroup } from '@/components/chip';
import { startSession, useSessionStore } from '@/session/session';

import type { ControlClient, TestLogin } from './control-client';

/** Signs in through the normal code flow, reading the code from the dev mailbox. */
export function TestLoginPanel({ control }: { control: ControlClient }): ReactNode {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const [logins, setLogins] = useState<TestLogin[]>([]);
  useEffect(() => {
    void control.listTestLogins().then(setLogins);
  }, [control]);

  async function signIn({ email }: TestLogin): Promise<void> {
    await api.post('/auth/code', { body: { email } });
    const code = await control.getSignInCode(email);
    await startSession(await api.post('/auth/verify', { body: { email, code } }));
  }

  if (isSignedIn) return null;
  return (
    <View className="border-t border-border bg-background px-4 py-3">
      <ChipGroup label="Test logins">
        {logins.map((login) => (
          <Chip key={login.email} label={login.role} onPress={() => signIn(login)} />
        ))}
      </ChipGroup>
    </View>
  );
}
