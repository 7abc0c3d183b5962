import { useState } from 'react';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { useServices } from '@/hooks/use-services';

export function WelcomeScreen() {
  const { session } = useServices();
  const [open, setOpen] = useState(false);
  return (
    <Screen>
      <ScreenBody>
        <Button label="Browse as guest" onPress={session.browseAsGuest} />
        <Button label="Sheet" onPress={() => setOpen(true)} />
        {open && (
          <Sheet label="Trial" onClose={() => setOpen(false)}>
            <AppText>Hello</AppText>
            <Button label="Take away" onPress={() => setOpen(false)} />
          </Sheet>
        )}
      </ScreenBody>
    </Screen>
  );
}
