import { useState } from 'react';
import { ConfirmSheet, ListRow } from '../../../components';
import { useAccount } from '../useAccount';
import { useSignOut } from '../useSignOut';

export function SignOutRow() {
  const { email } = useAccount();
  const [signOut] = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        title="Sign out"
        subtitle={email}
        icon="logout"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title="Sign out of Kickslot?"
        message="Everything stays in your account. The copies saved on this phone are removed."
        confirmLabel="Sign out"
        isVisible={isConfirming}
        isDestructive
        requiresNetwork={false}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
