import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { Fill } from '@/components/ui/row';
import { TOUCH_TARGET } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

const SPOKEN_STEP = 5;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type ProgressSliderProps = {
  percent: number;
  onSlide(percent: number): void;
  onRelease(percent: number): void;
};

// A screen reader never lets go of the native slider, so it adjusts the view around it instead.
export function ProgressSlider({ percent, onSlide, onRelease }: ProgressSliderProps) {
  const { t } = useTranslation('reader');
  const palette = usePalette();

  function adjust({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? SPOKEN_STEP : -SPOKEN_STEP;
    onRelease(Math.min(100, Math.max(0, percent + step)));
  }

  return (
    <Fill
      accessible
      accessibilityRole="adjustable"
      aria-label={t('progress.slider')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={adjust}>
      <View aria-hidden>
        <Slider
          tapToSeek
          maximumValue={100}
          value={percent}
          onValueChange={onSlide}
          onSlidingComplete={onRelease}
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.handle}
          thumbTintColor={palette.accent}
          style={styles.slider}
        />
      </View>
    </Fill>
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET } });
