import { DEFAULT_READER_SETTINGS, FONT_FAMILIES, MARGINS } from '@glosa/core/reader-settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/choice';
import { SwitchRow } from '@/components/ui/list-row';
import { Fill, Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Space } from '@/constants/theme';
import { useAppearance } from '@/hooks/reader/use-appearance';

import { AppearanceSample } from './appearance-sample';
import { SettingStepper } from './setting-stepper';
import { ThemeChoice } from './theme-choice';

/** On a small phone, the sheet scrolls so that a few lines of the page stay visible. */
const MAX_HEIGHT_SHARE_OVER_PAGE = 0.6;

type AppearanceSheetProps = {
  onClose(): void;
  /** The page behind the sheet shows each change, so no sample is needed. */
  overPage?: boolean;
};

export function AppearanceSheet({ onClose, overPage }: AppearanceSheetProps) {
  const { t } = useTranslation('reader', { keyPrefix: 'appearance' });
  const { settings, theme, change } = useAppearance();
  return (
    <Sheet
      label={t('title')}
      undimmed={overPage}
      maxHeightShare={overPage ? MAX_HEIGHT_SHARE_OVER_PAGE : undefined}
      onClose={onClose}>
      <Row style={styles.titleRow}>
        <Fill>
          <AppText role="heading" variant="heading">
            {t('title')}
          </AppText>
        </Fill>
        <Button
          compact
          variant="plain"
          label={t('reset')}
          onPress={() => change({ ...DEFAULT_READER_SETTINGS, speechRate: settings.speechRate })}
        />
      </Row>
      {!overPage && <AppearanceSample settings={settings} theme={theme} />}
      <Choice
        stretch
        label={t('font')}
        options={FONT_FAMILIES.map((value) => ({ value, label: t(value) }))}
        value={settings.fontFamily}
        onChange={(fontFamily) => change({ fontFamily })}
      />
      <SettingStepper
        setting="fontSize"
        icon="format-size"
        value={settings.fontSize}
        onChange={(fontSize) => change({ fontSize })}
      />
      <SettingStepper
        setting="lineSpacing"
        icon="format-line-spacing"
        value={settings.lineSpacing}
        onChange={(lineSpacing) => change({ lineSpacing })}
      />
      <Choice
        stretch
        label={t('margins')}
        options={MARGINS.map((value) => ({ value, label: t(value) }))}
        value={settings.margin}
        onChange={(margin) => change({ margin })}
      />
      <ThemeChoice value={theme} onChange={(chosen) => change({ theme: chosen })} />
      <SwitchRow
        label={t('underlineSavedWords')}
        value={settings.underlineSavedWords}
        onChange={(underlineSavedWords) => change({ underlineSavedWords })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  titleRow: { marginRight: -Space.md, marginBottom: -Space.sm },
});
