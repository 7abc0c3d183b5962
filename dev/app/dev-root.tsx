import { Root } from '@/app/root';

import { devDevice } from './dev-device';
import { PreviewFrame } from './preview-frame';

export function DevRoot() {
  return (
    <PreviewFrame>
      <Root device={devDevice} />
    </PreviewFrame>
  );
}
