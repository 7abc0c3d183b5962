import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import openDyslexic from 'open-dyslexic/otf/OpenDyslexic-Regular.otf';

import { Typefaces } from './theme';

export const FONT_FILES = {
  ...MaterialCommunityIcons.font,
  [Typefaces.serif]: Literata_400Regular,
  [Typefaces.serifBold]: Literata_600SemiBold,
  [Typefaces.sans]: AtkinsonHyperlegible_400Regular,
  [Typefaces.dyslexic]: openDyslexic,
};
