import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { SheetHost } from '@/components/ui/sheet-host';
import { Palettes, type ThemeName } from '@/constants/theme';
import { ThemeContext } from '@/hooks/use-palette';
import { useAccount } from '@/hooks/use-services';
import type { RootParams } from '@/types/navigation';

import { AboutScreen } from './screens/about-screen';
import { BookDetailScreen } from './screens/book-detail-screen';
import { EditWordScreen } from './screens/edit-word-screen';
import { LegalScreen } from './screens/legal-screen';
import { PaywallScreen } from './screens/paywall-screen';
import { ProgressScreen } from './screens/progress-screen';
import { ReaderScreen } from './screens/reader-screen';
import { ReviewScreen } from './screens/review-screen';
import { SignInPromptScreen } from './screens/sign-in-prompt-screen';
import { VocabularyCheckScreen } from './screens/vocabulary-check-screen';
import { WelcomeScreen } from './screens/welcome-screen';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootParams>();

function navigationTheme(name: ThemeName): Theme {
  const { accent, background, card, text, border, danger } = Palettes[name];
  const colors = { primary: accent, notification: danger, background, card, text, border };
  return { ...DefaultTheme, dark: name === 'dark', colors };
}

// Each screen hosts its own sheets, so that the Paywall can open over one and return to it.
function withSheets({ children }: { children: ReactNode }) {
  return <SheetHost>{children}</SheetHost>;
}

export function RootNavigator() {
  const { mode } = useAccount();
  const reducedMotion = useReducedMotion();
  return (
    <NavigationContainer
      theme={navigationTheme(use(ThemeContext))}
      documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenLayout={withSheets}
        screenOptions={{ headerShown: false, animation: reducedMotion ? 'fade' : 'default' }}>
        {mode === 'signed-out' ? (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        ) : (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="BookDetail" component={BookDetailScreen} />
            {/* In the Reader, a swipe from the edge turns the page. */}
            <Stack.Screen
              name="Reader"
              component={ReaderScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="EditWord" component={EditWordScreen} />
            <Stack.Screen name="Progress" component={ProgressScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Legal" component={LegalScreen} />
            <Stack.Group
              screenOptions={{ animation: reducedMotion ? 'fade' : 'slide_from_bottom' }}>
              <Stack.Screen name="Review" component={ReviewScreen} />
              <Stack.Screen name="VocabularyCheck" component={VocabularyCheckScreen} />
              <Stack.Screen name="SignInPrompt" component={SignInPromptScreen} />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
            </Stack.Group>
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
