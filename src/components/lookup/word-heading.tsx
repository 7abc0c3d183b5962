import { AppText } from '@/components/ui/app-text';
import { Fill, Row } from '@/components/ui/row';

import { SpeakButton } from './speak-button';

/** A longer word would break in the large size on a narrow phone. */
const MAX_LARGE_CHARS = 13;

type WordHeadingProps = { spanish: string; detail?: string };

export function WordHeading({ spanish, detail }: WordHeadingProps) {
  return (
    <Row>
      <Fill>
        <AppText
          role="heading"
          accessibilityLanguage="es"
          variant={spanish.length > MAX_LARGE_CHARS ? 'spanishHeading' : 'spanishWord'}>
          {spanish}
        </AppText>
        {detail !== undefined && (
          <AppText variant="small" color="textSecondary">
            {detail}
          </AppText>
        )}
      </Fill>
      <SpeakButton outlined text={spanish} />
    </Row>
  );
}
