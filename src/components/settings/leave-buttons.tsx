import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useServices } from '@/hooks/use-services';
import { showFailure } from '@/services/failure';
import { deleteEverything, signOut } from '@/services/leaving';

const WAYS_OUT = [
  { name: 'signOut', variant: 'secondary', leave: signOut },
  { name: 'delete', variant: 'danger', leave: deleteEverything },
] as const;

export function LeaveButtons() {
  const { t } = useTranslation('settings');
  const services = useServices();
  const [busy, setBusy] = useState<string>();
  return WAYS_OUT.map(({ name, variant, leave }) => (
    <Button
      key={name}
      variant={variant}
      label={t(`${name}.label`)}
      busy={busy === name}
      onPress={() => {
        setBusy(name);
        void leave(services)
          .catch(showFailure)
          .finally(() => setBusy(undefined));
      }}
    />
  ));
}
